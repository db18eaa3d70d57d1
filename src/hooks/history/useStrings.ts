import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { updateRecord } from '@/services/database/recordWrites';
import {
  getStringHistory,
  listStringSuggestions,
  saveStringSet,
} from '@/services/repositories/stringSets';
import type {
  StringHistory,
  StringSetEdit,
  StringSuggestions,
} from '@/types/history';
import type { RecordData } from '@/types/records';

type TuningChanges = Partial<RecordData<'tuning'>>;

export const useStringHistory = (
  instrumentId: string,
): UseQueryResult<StringHistory> =>
  useRecordQuery({
    queryKey: ['stringHistory', instrumentId],
    tables: ['string_set'],
    read: reader => getStringHistory(reader, instrumentId),
  });

export const useStringSuggestions = (
  instrumentId: string,
): UseQueryResult<StringSuggestions> =>
  useRecordQuery({
    queryKey: ['stringSuggestions', instrumentId],
    tables: ['string_set', 'instrument'],
    read: reader => listStringSuggestions(reader, instrumentId),
  });

export const useSaveStringSet = (): RecordMutation<StringSetEdit, string> =>
  useRecordMutation(saveStringSet);

export const useUpdateTuning = (
  tuningId: string,
): RecordMutation<TuningChanges> =>
  useRecordMutation((transaction, changes: TuningChanges) =>
    updateRecord(transaction, 'tuning', tuningId, changes),
  );
