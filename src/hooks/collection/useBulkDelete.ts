import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import { saveRecords } from '@/services/database/recordWrites';
import { deleteInstruments } from '@/services/repositories/instruments';
import { countInstrumentPresets } from '@/services/repositories/instrumentUsage';
import { useServices } from '@/store/ServicesContext';
import { CancelledError } from '@/types/errors';
import type { Instrument } from '@/types/instruments';

/**
 * Returns a function that asks for confirmation and deletes all of `ids` in one transaction.
 * It rejects with `CancelledError` when the user declines.
 */
export const useBulkDelete = (ids: string[]): (() => Promise<void>) => {
  const { recordStore } = useServices();
  const { formatCount } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const removeInstruments = useRecordMutation(deleteInstruments);
  const restoreInstruments = useRecordMutation(
    (transaction, instruments: Instrument[]) =>
      saveRecords(transaction, 'instrument', instruments),
  );

  return async () => {
    const presetCount = await countInstrumentPresets(recordStore, ids);
    const presetWarning =
      presetCount === 0
        ? ''
        : ` This gear is used in ${formatCount(presetCount, 'song preset')}, which will show “Instrument removed”.`;
    const countText = formatCount(ids.length, 'item');
    const isConfirmed = await confirm({
      title: `Delete ${countText}?`,
      message: `Photos and history are deleted too.${presetWarning}`,
      confirmLabel: `Delete ${countText}`,
      destructive: true,
    });
    if (!isConfirmed) {
      throw new CancelledError();
    }
    const instruments = await removeInstruments(ids);
    showToast({
      message: `${formatCount(instruments.length, 'item')} deleted`,
      onUndo: () => restoreInstruments(instruments),
    });
  };
};
