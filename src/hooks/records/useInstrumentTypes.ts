import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { listInstrumentTypes } from '@/services/repositories/instrumentTypes';
import type { InstrumentType } from '@/types/instruments';

export const useInstrumentTypes = (): UseQueryResult<InstrumentType[]> =>
  useRecordQuery({
    queryKey: ['instrumentTypes'],
    tables: ['instrument_type'],
    read: listInstrumentTypes,
  });
