import { useFormatters } from '@/hooks/useFormatters';
import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import { saveRecords } from '@/services/database/recordWrites';
import { replaceInstrument } from '@/services/repositories/songWrites';
import type { InstrumentReplacement, SongPreset } from '@/types/shows';

/** Returns a function that replaces an instrument throughout a show, and offers Undo. */
export const useReplaceInstrument =
  (): RecordMutation<InstrumentReplacement> => {
    const { formatCount } = useFormatters();
    const showToast = useToast();
    const saveReplacement = useRecordMutation(replaceInstrument);
    const restorePresets = useRecordMutation(
      (transaction, presets: SongPreset[]) =>
        saveRecords(transaction, 'song_preset', presets),
    );

    return async change => {
      const previousPresets = await saveReplacement(change);
      showToast({
        message: `${formatCount(previousPresets.length, 'song')} moved to ${change.replacement.model}`,
        onUndo: () => restorePresets(previousPresets),
      });
    };
  };
