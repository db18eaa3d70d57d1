import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { INSTRUMENT_SUMMARY_TABLES } from '@/services/repositories/instrumentSummaries';
import { getValueOverview } from '@/services/repositories/valueOverview';
import type { ValueOverview } from '@/types/value';

export const useValueOverview = (): UseQueryResult<ValueOverview> =>
  useRecordQuery({
    queryKey: ['valueOverview'],
    tables: [...INSTRUMENT_SUMMARY_TABLES, 'value_snapshot'],
    read: getValueOverview,
  });
