import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { updateInstrument } from '@/services/repositories/instruments';
import type { InstrumentChanges } from '@/types/instruments';

export const useUpdateInstrument = (
  instrumentId: string,
): RecordMutation<InstrumentChanges> =>
  useRecordMutation((transaction, changes: InstrumentChanges) =>
    updateInstrument(transaction, instrumentId, changes),
  );
