import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import { saveRecords } from '@/services/database/recordWrites';
import { deleteInstruments } from '@/services/repositories/instruments';
import { countInstrumentPresets } from '@/services/repositories/instrumentUsage';
import { useServices } from '@/store/ServicesContext';
import type { Instrument, InstrumentSummary } from '@/types/instruments';

/** Returns a function that asks for confirmation, leaves the screen and deletes `instrument`. */
export const useDeleteInstrument = (
  instrument: InstrumentSummary,
): (() => Promise<void>) => {
  const navigation = useNavigation();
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
    const presetCount = await countInstrumentPresets(recordStore, [
      instrument.id,
    ]);
    const presetWarning =
      presetCount === 0
        ? ''
        : ` It is used in ${formatCount(presetCount, 'song preset')}, which will show “Instrument removed”.`;
    const isConfirmed = await confirm({
      title: `Delete ${instrument.name}?`,
      message: `Its photos and history go with it.${presetWarning}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Leaving first keeps the screen from rendering its "no longer exists" state.
    navigation.goBack();
    const deletedInstruments = await removeInstruments([instrument.id]);
    showToast({
      message: `${instrument.name} deleted`,
      onUndo: () => restoreInstruments(deletedInstruments),
    });
  };
};
