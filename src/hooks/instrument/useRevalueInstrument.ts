import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { revalueInstrument } from '@/services/repositories/instruments';

export const useRevalueInstrument = (
  instrumentId: string,
): RecordMutation<number> =>
  useRecordMutation((transaction, valueCents: number) =>
    revalueInstrument(transaction, instrumentId, valueCents),
  );
