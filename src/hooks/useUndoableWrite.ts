import { logEdits, revertEdits } from '@/services/database/editLog';
import type { EditBatch, Transaction } from '@/services/database/transaction';
import { useServices } from '@/store/ServicesContext';

import { useToast } from './useToast';

export type UndoableWrite<Result> = {
  apply: (transaction: Transaction) => Promise<Result>;
  message: string | ((result: Result) => string);
};

/** Returns a function that commits `apply`, then shows `message` with Undo. It rejects on failure. */
export const useUndoableWrite = (): (<Result>(
  write: UndoableWrite<Result>,
) => Promise<void>) => {
  const { recordStore } = useServices();
  const showToast = useToast();

  const undoEdits = async (editLog: EditBatch[]) => {
    const skippedCount = await recordStore.write(transaction =>
      revertEdits(transaction, editLog),
    );
    if (skippedCount > 0) {
      showToast({ message: 'Newer changes were kept' });
    }
  };

  return async ({ apply, message }) => {
    const { result, editLog } = await recordStore.write(transaction =>
      logEdits(transaction, apply),
    );
    showToast({
      message: typeof message === 'string' ? message : message(result),
      onUndo: editLog.length > 0 ? () => undoEdits(editLog) : undefined,
    });
  };
};
