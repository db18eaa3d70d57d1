import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import {
  getInstrumentSummary,
  INSTRUMENT_SUMMARY_TABLES,
} from '@/services/repositories/instrumentSummaries';
import type { InstrumentSummary } from '@/types/instruments';

/** The data is null when the instrument no longer exists. */
export const useInstrument = (
  instrumentId: string,
): UseQueryResult<InstrumentSummary | null> =>
  useRecordQuery({
    queryKey: ['instrument', instrumentId],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: reader => getInstrumentSummary(reader, instrumentId),
  });
