import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getRecord } from '@/services/database/recordQueries';
import type { Entity, LiveRecord } from '@/types/records';

/** The data is null when the record no longer exists. */
export const useRecord = <E extends Entity>(
  entity: E,
  id: string,
): UseQueryResult<LiveRecord<E> | null> =>
  useRecordQuery({
    queryKey: ['record', entity, id],
    tables: [entity],
    read: reader => getRecord(reader, entity, id),
  });
