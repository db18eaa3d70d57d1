import type { ReactNode } from 'react';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { CardGrid } from '@/components/layout/CardGrid';
import { QueryContent } from '@/components/states/QueryContent';
import { useFormatters } from '@/hooks/useFormatters';
import { useWishlistItems } from '@/hooks/wishlist/useWishlistItems';
import { spacing } from '@/theme/theme';
import type { WishlistItem, WishlistSummary } from '@/types/wishlist';
import { calculateColumnCount } from '@/utils/collection/columns';
import { formatWishlistTotals } from '@/utils/wishlist/wishlistText';

import { BoughtItemCard } from './BoughtItemCard';
import { OpenItemCard } from './OpenItemCard';
import { WishlistSkeleton } from './WishlistSkeleton';

const isBought = (item: WishlistItem) => item.boughtInstrumentId !== null;

type WishlistItemsProps = { wishlist: WishlistSummary };

export const WishlistItems = ({ wishlist }: WishlistItemsProps): ReactNode => {
  const formatters = useFormatters();
  const itemsQuery = useWishlistItems(wishlist.id);
  const columnCount = calculateColumnCount('list', useWindowDimensions());

  return (
    <>
      <Typography variant="caption" color="textMuted" style={styles.totals}>
        {formatWishlistTotals(wishlist, formatters)}
      </Typography>
      <QueryContent query={itemsQuery} skeleton={<WishlistSkeleton />}>
        {items => (
          <CardGrid
            items={items}
            columnCount={columnCount}
            getSectionTitle={item => (isBought(item) ? 'Bought' : null)}
            getItemType={item => (isBought(item) ? 'bought' : 'open')}
            renderCard={item =>
              isBought(item) ? (
                <BoughtItemCard item={item} />
              ) : (
                <OpenItemCard item={item} />
              )
            }
            onEndReached={itemsQuery.loadNextPage}
          />
        )}
      </QueryContent>
    </>
  );
};

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
