import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { deleteInstruments } from '@/services/repositories/instruments';
import { countInstrumentPresets } from '@/services/repositories/instrumentUsage';
import { useServices } from '@/store/ServicesContext';
import { CancelledError } from '@/types/errors';

type Deletion = {
  ids: string[];
  /** Names what is deleted, such as `Fender Stratocaster` or `3 items`. */
  name: string;
  confirmLabel?: string;
  /** Called after the confirmation and before the write. */
  onConfirmed?: () => void;
};

/**
 * Returns a function that asks for confirmation, deletes the instruments and offers Undo.
 * It rejects with `CancelledError` when the user declines.
 */
export const useDeleteInstruments = (): ((
  deletion: Deletion,
) => Promise<void>) => {
  const { recordStore } = useServices();
  const { formatCount } = useFormatters();
  const confirm = useConfirm();
  const writeWithUndo = useUndoableWrite();

  return async ({ ids, name, confirmLabel = 'Delete', onConfirmed }) => {
    const presetCount = await countInstrumentPresets(recordStore, ids);
    const presetWarning =
      presetCount === 0
        ? ''
        : ` This gear is used in ${formatCount(presetCount, 'song preset')}, which will show “Instrument removed”.`;
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `Photos and history are deleted too.${presetWarning}`,
      confirmLabel,
      destructive: true,
    });
    if (!isConfirmed) {
      throw new CancelledError();
    }
    onConfirmed?.();
    await writeWithUndo({
      apply: transaction => deleteInstruments(transaction, ids),
      message: `${name} deleted`,
    });
  };
};
