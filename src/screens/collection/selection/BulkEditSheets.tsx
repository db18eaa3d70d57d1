import { useState, type ReactNode } from 'react';

import { LabelSheet } from '@/components/records/LabelSheet';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { BulkEdit } from '@/types/collection';

export type BulkEditSheetName = 'move' | 'tags' | 'addTag' | 'removeTag';

type BulkEditSheetsProps = {
  visibleSheet: BulkEditSheetName | null;
  removableTagNames: string[];
  onChangeSheet: (sheet: BulkEditSheetName | null) => void;
  onEdit: (edit: BulkEdit) => void;
};

export const BulkEditSheets = ({
  visibleSheet,
  removableTagNames,
  onChangeSheet,
  onEdit,
}: BulkEditSheetsProps): ReactNode => {
  // The edit ends selection mode and unmounts the sheet, so it waits until the sheet has closed.
  const [chosenEdit, setChosenEdit] = useState<BulkEdit | null>(null);

  const getSheetProps = (sheet: BulkEditSheetName) => ({
    visible: visibleSheet === sheet,
    onClose: () => onChangeSheet(null),
    onClosed: () => {
      if (chosenEdit !== null) {
        setChosenEdit(null);
        onEdit(chosenEdit);
      }
    },
  });

  return (
    <>
      <LabelSheet
        {...getSheetProps('move')}
        title="Move to"
        entity="location"
        selectedNames={[]}
        onSelect={locationName => setChosenEdit({ kind: 'move', locationName })}
      />
      <ActionSheet
        {...getSheetProps('tags')}
        title="Tags"
        actions={[
          {
            label: 'Add a tag',
            icon: 'tag-plus-outline',
            onPress: () => onChangeSheet('addTag'),
          },
          {
            label: 'Remove a tag',
            icon: 'tag-minus-outline',
            onPress: () => onChangeSheet('removeTag'),
          },
        ]}
      />
      <LabelSheet
        {...getSheetProps('addTag')}
        title="Add a tag"
        entity="tag"
        selectedNames={[]}
        onSelect={tagName => setChosenEdit({ kind: 'addTag', tagName })}
      />
      <OptionSheet
        {...getSheetProps('removeTag')}
        title="Remove a tag"
        options={removableTagNames.map(name => ({ value: name, label: name }))}
        selectedValues={[]}
        onSelect={tagName => setChosenEdit({ kind: 'removeTag', tagName })}
      />
    </>
  );
};
