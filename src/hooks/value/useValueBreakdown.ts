import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { listValueBreakdown } from '@/services/repositories/valueBreakdown';
import type { BreakdownDimension, BreakdownEntry } from '@/types/value';

export const DEFAULT_DIMENSION: BreakdownDimension = 'type';

export const useValueBreakdown = (
  dimension: BreakdownDimension,
): UseQueryResult<BreakdownEntry[]> =>
  useRecordQuery({
    queryKey: ['valueBreakdown', dimension],
    tables: ['instrument', 'instrument_type', 'brand', 'location'],
    read: reader => listValueBreakdown(reader, dimension),
    placeholderData: keepPreviousData,
  });
