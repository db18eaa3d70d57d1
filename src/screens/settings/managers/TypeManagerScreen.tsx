import { useState, type ReactNode } from 'react';

import { CustomTypeSheet } from '@/components/records/CustomTypeSheet';
import { TypePicker } from '@/components/records/TypePicker';
import { useTypeManager } from '@/hooks/settings/useTypeManager';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';
import type { InstrumentType } from '@/types/instruments';
import type { WithUsage } from '@/types/settings';
import { formatUsage, isInUse } from '@/utils/settings/usage';

import { ManagerLayout } from './ManagerLayout';

export const TypeManagerScreen = (): ReactNode => {
  const { typesQuery, deleteType, replaceType } = useTypeManager();
  const formatters = useFormatters();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const showToast = useToast();
  const [editedType, setEditedType] = useState<InstrumentType | null>(null);
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const [replacedType, setReplacedType] = useState<InstrumentType | null>(null);

  const openEditor = (type: InstrumentType | null) => {
    setEditedType(type);
    setIsEditorVisible(true);
  };

  const requestDeletion = async (type: InstrumentType) => {
    const isConfirmed = await confirm({
      title: `Delete “${type.name}”?`,
      message: 'None of your gear has this type.',
      confirmLabel: 'Delete type',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteType(type.id);
      showToast({ message: `“${type.name}” deleted` });
    }
  };

  const requestReplacement = async (type: WithUsage<InstrumentType>) => {
    const isConfirmed = await confirm({
      title: `“${type.name}” is in use`,
      message: `Choose a new type for ${formatUsage(type, formatters)}. “${type.name}” is then deleted.`,
      confirmLabel: 'Choose a new type',
    });
    if (isConfirmed) {
      setReplacedType(type);
    }
  };

  const applyReplacement = async (
    type: InstrumentType,
    replacement: InstrumentType,
  ) => {
    if (replacement.id === type.id) {
      showToast({
        message: `Choose a different type to delete “${type.name}”.`,
        variant: 'error',
      });
      return;
    }
    await replaceType({ typeId: type.id, replacementTypeId: replacement.id });
    showToast({
      message: `“${type.name}” replaced with “${replacement.name}”`,
    });
  };

  return (
    <>
      <ManagerLayout
        title="Custom types"
        noun="custom type"
        icon="shape-outline"
        emptyMessage="Play something unusual? Give it a type of its own."
        editLabel="Edit"
        query={typesQuery}
        getFilter={type => ({ typeIds: [type.id] })}
        onAdd={() => openEditor(null)}
        onEdit={openEditor}
        onDelete={type =>
          isInUse(type) ? requestReplacement(type) : requestDeletion(type)
        }
      />
      <CustomTypeSheet
        visible={isEditorVisible}
        type={editedType}
        onSaved={type => showToast({ message: `“${type.name}” saved` })}
        onClose={() => setIsEditorVisible(false)}
      />
      <TypePicker
        visible={replacedType !== null}
        selectedTypeId={replacedType?.id ?? null}
        onSelect={replacement =>
          replacedType &&
          runAction(() => applyReplacement(replacedType, replacement))
        }
        onClose={() => setReplacedType(null)}
      />
    </>
  );
};
