import { useState, type ReactNode } from 'react';

import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useLabelManager } from '@/hooks/settings/useLabelManager';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import type { Label } from '@/types/instruments';
import type { StackRouteProps } from '@/types/navigation';
import type { WithUsage } from '@/types/settings';
import { shortTextSchema } from '@/utils/fieldSchemas';
import { createId } from '@/utils/ids';
import { formatUsage, isInUse } from '@/utils/settings/usage';

import { LABEL_KINDS } from './labelKinds';
import { ManagerLayout } from './ManagerLayout';

export const LabelManagerScreen = ({
  route,
}: StackRouteProps<'LabelManager'>): ReactNode => {
  const { entity } = route.params;
  const { example, filterField, ...texts } = LABEL_KINDS[entity];
  const { labelsQuery, saveLabel, deleteLabel } = useLabelManager(entity);
  const formatters = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const [editedLabel, setEditedLabel] = useState<Label | null>(null);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  const openPrompt = (label: Label | null) => {
    setEditedLabel(label);
    setIsPromptVisible(true);
  };

  const submitName = async (name: string) => {
    await saveLabel({ ids: editedLabel?.ids ?? [createId()], name });
    showToast({ message: `“${name}” saved` });
  };

  const requestDeletion = async (label: WithUsage<Label>) => {
    const isConfirmed =
      !isInUse(label) ||
      (await confirm({
        title: `Delete “${label.name}”?`,
        message: `This ${entity} will be removed from ${formatUsage(label, formatters)}. Your gear stays.`,
        confirmLabel: `Delete ${entity}`,
        destructive: true,
      }));
    if (isConfirmed) {
      await deleteLabel(label);
    }
  };

  return (
    <>
      <ManagerLayout
        {...texts}
        noun={entity}
        editLabel="Rename"
        query={labelsQuery}
        getFilter={label => ({ [filterField]: label.ids })}
        onAdd={() => openPrompt(null)}
        onEdit={openPrompt}
        onDelete={requestDeletion}
      />
      <PromptSheet
        visible={isPromptVisible}
        title={editedLabel ? `Rename ${entity}` : `New ${entity}`}
        initialValue={editedLabel?.name}
        placeholder={example}
        maxLength={shortTextSchema.maxLength ?? undefined}
        onSubmit={submitName}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
};
