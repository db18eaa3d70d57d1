import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getRecord } from '@/services/database/recordQueries';
import {
  getInstrumentSummary,
  INSTRUMENT_SUMMARY_TABLES,
} from '@/services/repositories/instrumentSummaries';
import { getStringHistory } from '@/services/repositories/stringSets';
import { listTunings } from '@/services/repositories/tunings';
import type { StringSetEditorData } from '@/types/history';
import { getStringLayout } from '@/utils/tunings';

/** The data is null when the instrument, its strings or the requested set no longer exist. */
export const useStringSetEditorData = (
  instrumentId: string,
  stringSetId: string | undefined,
): UseQueryResult<StringSetEditorData | null> =>
  useRecordQuery({
    queryKey: ['stringSetEditorData', instrumentId, stringSetId],
    tables: [...INSTRUMENT_SUMMARY_TABLES, 'string_set', 'tuning'],
    read: async reader => {
      const [instrument, { activeSet }, tunings, editedSet] = await Promise.all(
        [
          getInstrumentSummary(reader, instrumentId),
          getStringHistory(reader, instrumentId),
          listTunings(reader),
          stringSetId ? getRecord(reader, 'string_set', stringSetId) : null,
        ],
      );
      const layout = instrument && getStringLayout(instrument);
      if (layout === null || (stringSetId && editedSet === null)) {
        return null;
      }
      return { instrumentId, layout, tunings, activeSet, editedSet };
    },
  });
