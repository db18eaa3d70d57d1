import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { createRecord } from '@/services/database/recordWrites';
import { listTunings } from '@/services/repositories/tunings';
import type { RecordData } from '@/types/records';
import type { Tuning } from '@/types/tunings';

export const useTunings = (): UseQueryResult<Tuning[]> =>
  useRecordQuery({
    queryKey: ['tunings'],
    tables: ['tuning'],
    read: listTunings,
  });

export const useCreateTuning = (): RecordMutation<
  RecordData<'tuning'>,
  string
> =>
  useRecordMutation((transaction, fields: RecordData<'tuning'>) =>
    createRecord(transaction, 'tuning', fields),
  );
