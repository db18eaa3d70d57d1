import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import {
  saveCustomType,
  type CustomTypeEdit,
} from '@/services/repositories/instrumentTypes';
import type { InstrumentType } from '@/types/instruments';

export const useSaveCustomType = (): RecordMutation<
  CustomTypeEdit,
  InstrumentType
> => useRecordMutation(saveCustomType);
