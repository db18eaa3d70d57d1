import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { deleteRecords } from '@/services/database/recordWrites';
import { listLabels, saveLabel } from '@/services/repositories/labels';
import { addUsageCounts } from '@/services/repositories/usageCounts';
import { WISHLIST_TABLES } from '@/services/repositories/wishlists';
import type { Label, LabelEntity } from '@/types/instruments';
import type { WithUsage } from '@/types/settings';

type LabelManager = {
  labelsQuery: UseQueryResult<WithUsage<Label>[]>;
  saveLabel: RecordMutation<Pick<Label, 'ids' | 'name'>>;
  /** Offers Undo. References to the label stay, and read as empty. */
  deleteLabel: RecordMutation<Label>;
};

export const useLabelManager = (entity: LabelEntity): LabelManager => {
  const writeWithUndo = useUndoableWrite();

  return {
    labelsQuery: useRecordQuery({
      queryKey: ['labelUsage', entity],
      tables: [entity, 'instrument', ...WISHLIST_TABLES],
      read: async reader =>
        addUsageCounts(reader, entity, await listLabels(reader, entity)),
    }),
    saveLabel: useRecordMutation((transaction, label) =>
      saveLabel(transaction, entity, label),
    ),
    deleteLabel: label =>
      writeWithUndo({
        apply: transaction => deleteRecords(transaction, entity, label.ids),
        message: `“${label.name}” deleted`,
      }),
  };
};
