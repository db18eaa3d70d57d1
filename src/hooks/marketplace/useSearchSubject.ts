import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getInstrumentSummary } from '@/services/repositories/instrumentSummaries';
import {
  getWishlistItem,
  WISHLIST_ITEM_TABLES,
} from '@/services/repositories/wishlistItems';
import type { SearchSubject } from '@/types/marketplace';
import type { StackParams } from '@/types/navigation';
import {
  toInstrumentSubject,
  toWishlistSubject,
} from '@/utils/marketplace/searchSubject';

/** The data is null when the record that `params` names no longer exists. */
export const useSearchSubject = (
  params: StackParams['FindSimilar'],
): UseQueryResult<SearchSubject | null> =>
  useRecordQuery({
    queryKey: ['searchSubject', params],
    tables: WISHLIST_ITEM_TABLES,
    read: async reader => {
      if ('instrumentId' in params) {
        const instrument = await getInstrumentSummary(
          reader,
          params.instrumentId,
        );
        return instrument && toInstrumentSubject(instrument);
      }
      const item = await getWishlistItem(reader, params.wishlistItemId);
      return item && toWishlistSubject(item);
    },
  });
