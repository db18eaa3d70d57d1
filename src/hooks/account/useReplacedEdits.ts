import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import {
  dismissReplacedEdit,
  listReplacedEdits,
  restoreReplacedEdit,
  storeReplacedEdits,
  undoRestore,
} from '@/services/sync/replacedEdits';
import { ENTITIES } from '@/types/records';
import type { ReplacedEdit } from '@/types/sync';

export const useReplacedEdits = (): UseQueryResult<ReplacedEdit[]> =>
  useRecordQuery({
    queryKey: ['replacedEdits'],
    tables: ['replaced_edit', ...ENTITIES],
    read: listReplacedEdits,
  });

type ReplacedEditActions = Record<
  'restoreEdit' | 'undoRestore' | 'dismissEdit' | 'undoDismiss',
  RecordMutation<ReplacedEdit>
>;

export const useReplacedEditActions = (): ReplacedEditActions => ({
  restoreEdit: useRecordMutation(restoreReplacedEdit),
  undoRestore: useRecordMutation(undoRestore),
  dismissEdit: useRecordMutation(dismissReplacedEdit),
  undoDismiss: useRecordMutation((transaction, edit: ReplacedEdit) =>
    storeReplacedEdits(transaction, [edit]),
  ),
});
