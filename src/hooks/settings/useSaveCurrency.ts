import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { saveCurrencyCode } from '@/services/repositories/currency';

export const useSaveCurrency = (): RecordMutation<string> =>
  useRecordMutation(saveCurrencyCode);
