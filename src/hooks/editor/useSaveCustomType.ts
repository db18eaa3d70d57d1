import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { saveCustomType } from '@/services/repositories/instrumentTypes';
import type { InstrumentType } from '@/types/instruments';
import type { LiveRecord } from '@/types/records';

export const useSaveCustomType = (): RecordMutation<
  LiveRecord<'instrument_type'>,
  InstrumentType
> => useRecordMutation(saveCustomType);
