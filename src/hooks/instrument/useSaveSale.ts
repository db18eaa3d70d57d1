import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { updateInstrument } from '@/services/repositories/instruments';
import type { SaleFields } from '@/utils/instrument/sale';

/** Returns a function that saves `sale`, then shows `message` with Undo. */
export const useSaveSale = (
  instrumentId: string,
): ((sale: SaleFields, message: string) => Promise<void>) => {
  const writeWithUndo = useUndoableWrite();
  return (sale, message) =>
    writeWithUndo({
      apply: transaction => updateInstrument(transaction, instrumentId, sale),
      message,
    });
};
