import { useFormatters } from '@/hooks/useFormatters';
import { type RecordMutation } from '@/hooks/useRecordMutation';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { replaceInstrument } from '@/services/repositories/songWrites';
import type { InstrumentReplacement } from '@/types/shows';

/** Returns a function that replaces an instrument throughout a show, and offers Undo. */
export const useReplaceInstrument =
  (): RecordMutation<InstrumentReplacement> => {
    const { formatCount } = useFormatters();
    const writeWithUndo = useUndoableWrite();

    return change =>
      writeWithUndo({
        apply: transaction => replaceInstrument(transaction, change),
        message: songCount =>
          `${formatCount(songCount, 'song')} moved to ${change.replacement.model}`,
      });
  };
