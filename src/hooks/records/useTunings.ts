import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { listTunings } from '@/services/repositories/tunings';
import type { Tuning } from '@/types/tunings';

export const useTunings = (): UseQueryResult<Tuning[]> =>
  useRecordQuery({
    queryKey: ['tunings'],
    tables: ['tuning'],
    read: listTunings,
  });
