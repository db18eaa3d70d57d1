import type { ComponentProps, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/layout/RowGroup';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton, SkeletonGroup } from '@/components/states/Skeleton';
import { useListingSearch } from '@/hooks/marketplace/useListingSearch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { radius, spacing } from '@/theme/theme';
import type { SearchSubject } from '@/types/marketplace';
import { getArtwork } from '@/utils/artwork';

import { ListingRow } from './ListingRow';
import { PriceCard } from './PriceCard';

const SKELETON_ROW_COUNT = 4;

const NOTICES = {
  empty: {
    icon: 'store-search-outline',
    title: 'No similar listings',
    message: 'Nothing like it is for sale right now.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'Offline — try later',
    message: 'The search runs again as soon as you’re back online.',
  },
  unavailable: {
    icon: 'store-off-outline',
    title: 'Marketplace unavailable',
    message:
      'You can copy or share the search text above, and look somewhere else.',
  },
} satisfies Record<string, ComponentProps<typeof EmptyState>>;

type SearchNoticeProps = { status: keyof typeof NOTICES; onRetry: () => void };

const SearchNotice = ({ status, onRetry }: SearchNoticeProps): ReactNode => {
  useAnnouncement(NOTICES[status].title);
  return (
    <EmptyState
      {...NOTICES[status]}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
};

type SearchResultsProps = { subject: SearchSubject };

export const SearchResults = ({ subject }: SearchResultsProps): ReactNode => {
  const { brandName: brand, model, year } = subject;
  const { status, listings, retrySearch } = useListingSearch({
    brand,
    model,
    year,
  });
  const isWide = useIsWideWindow();
  const panesStyle = [styles.panes, isWide && styles.widePanes];

  if (status === 'loading') {
    return (
      <SkeletonGroup style={panesStyle}>
        <Skeleton
          height={190}
          borderRadius={radius.card}
          style={isWide && styles.pricePane}
        />
        <View style={[styles.panes, isWide && styles.listingPane]}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
            <Skeleton key={index} height={80} borderRadius={radius.card} />
          ))}
        </View>
      </SkeletonGroup>
    );
  }
  if (status !== 'found') {
    return <SearchNotice status={status} onRetry={retrySearch} />;
  }
  return (
    <View style={panesStyle}>
      <View style={isWide && styles.pricePane}>
        <PriceCard subject={subject} listings={listings} />
      </View>
      <View style={isWide && styles.listingPane}>
        <RowGroup>
          {listings.map(listing => (
            <ListingRow
              key={listing.id}
              listing={listing}
              fallbackArtwork={getArtwork(subject)}
            />
          ))}
        </RowGroup>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { gap: spacing.md },
  widePanes: { flexDirection: 'row', alignItems: 'flex-start' },
  pricePane: { flex: 3 },
  listingPane: { flex: 4 },
});
