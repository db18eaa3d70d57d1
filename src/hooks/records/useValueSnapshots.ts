import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { listValueSnapshots } from '@/services/repositories/valueSnapshots';
import type { LiveRecord } from '@/types/records';

export const useValueSnapshots = (): UseQueryResult<
  LiveRecord<'value_snapshot'>[]
> =>
  useRecordQuery({
    queryKey: ['valueSnapshots'],
    tables: ['value_snapshot'],
    read: listValueSnapshots,
  });
