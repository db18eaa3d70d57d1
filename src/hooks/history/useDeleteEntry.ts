import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { deleteRecords } from '@/services/database/recordWrites';
import type { Entity } from '@/types/records';

/** Returns a function that deletes one record, then shows `message` with Undo. */
export const useDeleteEntry = (
  entity: Entity,
  message: string,
): ((id: string) => Promise<void>) => {
  const writeWithUndo = useUndoableWrite();
  return id =>
    writeWithUndo({
      apply: transaction => deleteRecords(transaction, entity, [id]),
      message,
    });
};
