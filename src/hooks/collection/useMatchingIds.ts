import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { searchInstrumentIds } from '@/services/repositories/instrumentSearch';
import { INSTRUMENT_SUMMARY_TABLES } from '@/services/repositories/instrumentSummaries';
import type { InstrumentFilter } from '@/types/instruments';
import { SORT_BY_NAME } from '@/utils/instruments';

/** The ids of every match, including those that the list has not loaded. */
export const useMatchingIds = (
  filter: InstrumentFilter,
): UseQueryResult<string[]> =>
  useRecordQuery({
    queryKey: ['matchingIds', filter],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: reader => searchInstrumentIds(reader, { filter, sort: SORT_BY_NAME }),
  });
