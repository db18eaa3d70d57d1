import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import { listRecordsById } from '@/services/database/recordQueries';
import { deleteRecords, saveRecords } from '@/services/database/recordWrites';
import type { Entity, LiveRecord } from '@/types/records';

/** Returns a function that deletes one record, then shows `message` with Undo. */
export const useDeleteEntry = <E extends Entity>(
  entity: E,
  message: string,
): ((id: string) => Promise<void>) => {
  const showToast = useToast();
  const deleteEntry = useRecordMutation(async (transaction, id: string) => {
    const records = await listRecordsById(transaction, entity, [id]);
    await deleteRecords(transaction, entity, [id]);
    return records;
  });
  const restoreEntries = useRecordMutation(
    (transaction, records: LiveRecord<E>[]) =>
      saveRecords(transaction, entity, records),
  );

  return async id => {
    const deletedRecords = await deleteEntry(id);
    showToast({ message, onUndo: () => restoreEntries(deletedRecords) });
  };
};
