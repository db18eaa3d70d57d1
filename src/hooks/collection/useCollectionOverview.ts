import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getCollectionOverview } from '@/services/repositories/collectionOverview';
import type { CollectionOverview } from '@/types/collection';

export const useCollectionOverview = (): UseQueryResult<CollectionOverview> =>
  useRecordQuery({
    queryKey: ['collectionOverview'],
    tables: [
      'instrument',
      'instrument_type',
      'brand',
      'loan',
      'missing_report',
    ],
    read: getCollectionOverview,
  });
