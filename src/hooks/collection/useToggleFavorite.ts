import { useCallback } from 'react';

import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useRunAction } from '@/hooks/useRunAction';
import { updateInstrument } from '@/services/repositories/instruments';
import type { Instrument } from '@/types/instruments';

/** Returns a stable function, which reports its own failure. */
export const useToggleFavorite = (): ((instrument: Instrument) => void) => {
  const runAction = useRunAction();
  const toggleFavorite = useRecordMutation(
    (transaction, { id, favorite }: Instrument) =>
      updateInstrument(transaction, id, { favorite: !favorite }),
  );
  return useCallback(
    instrument => runAction(() => toggleFavorite(instrument)),
    [runAction, toggleFavorite],
  );
};
