import { useEffect } from 'react';

import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/store/ServicesContext';
import {
  MarketplaceError,
  type Listing,
  type MarketplaceQuery,
} from '@/types/marketplace';

type ListingSearch = {
  status: 'loading' | 'found' | 'empty' | MarketplaceError['reason'];
  listings: Listing[];
  retrySearch: () => void;
};

/** Searches on mount, and again on reconnect after an offline failure. */
export const useListingSearch = (query: MarketplaceQuery): ListingSearch => {
  const { marketplaceApi, networkMonitor } = useServices();
  const {
    data: listings = [],
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['listings', query],
    queryFn: () => marketplaceApi.search(query),
    // Asking prices change, so each visit to the screen searches again.
    gcTime: 0,
  });
  const hasFailedOffline =
    error instanceof MarketplaceError && error.reason === 'offline';

  useEffect(
    () =>
      networkMonitor.subscribe(isOnline => {
        if (hasFailedOffline && isOnline) {
          void refetch();
        }
      }),
    [hasFailedOffline, networkMonitor, refetch],
  );

  const getStatus = (): ListingSearch['status'] => {
    if (isFetching) {
      return 'loading';
    }
    if (error) {
      return hasFailedOffline ? 'offline' : 'unavailable';
    }
    return listings.length === 0 ? 'empty' : 'found';
  };

  return { status: getStatus(), listings, retrySearch: () => void refetch() };
};
