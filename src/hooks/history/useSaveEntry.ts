import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { saveEntry } from '@/services/repositories/historyEntries';
import type { EntryEntity, RecordEntryEdit } from '@/types/history';

export const useSaveEntry = <E extends EntryEntity>(
  entity: E,
): RecordMutation<RecordEntryEdit<E>, string> =>
  useRecordMutation((transaction, edit: RecordEntryEdit<E>) =>
    saveEntry(transaction, entity, edit),
  );
