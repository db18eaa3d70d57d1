import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { calculateMatchTotals } from '@/services/repositories/collectionOverview';
import { INSTRUMENT_SUMMARY_TABLES } from '@/services/repositories/instrumentSummaries';
import type { MatchTotals } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';

export const useMatchTotals = (
  filter: InstrumentFilter,
): UseQueryResult<MatchTotals> =>
  useRecordQuery({
    queryKey: ['matchTotals', filter],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: reader => calculateMatchTotals(reader, filter),
    placeholderData: keepPreviousData,
  });
