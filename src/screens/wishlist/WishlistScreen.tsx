import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { TabScreen } from '@/components/screen/TabScreen';
import { QueryContent } from '@/components/states/QueryContent';
import { useWishlists } from '@/hooks/wishlist/useWishlists';
import { spacing } from '@/theme/theme';
import type { TabRouteProps } from '@/types/navigation';
import { countWishlistItems } from '@/utils/wishlist/wishlistText';

import { EmptyWishlist } from './EmptyWishlist';
import { WishlistChips } from './WishlistChips';
import { WishlistItems } from './WishlistItems';
import { WishlistMenu } from './WishlistMenu';
import { WishlistSkeleton } from './WishlistSkeleton';

export const WishlistScreen = ({
  navigation,
}: TabRouteProps<'Wishlist'>): ReactNode => {
  const { data: wishlists = [], isError, refetch } = useWishlists();
  const [selectedId, setSelectedId] = useState<string>();
  // The selected list can be deleted, here or on another device.
  const selectedWishlist =
    wishlists.find(({ id }) => id === selectedId) ?? wishlists[0];

  const addItem = (wishlistId: string) =>
    navigation.navigate('WishlistItemEditor', { wishlistId });

  return (
    <TabScreen
      title="Wishlist"
      scrollable={false}
      fullWidth
      actions={
        selectedWishlist && (
          <>
            <WishlistMenu
              wishlist={selectedWishlist}
              onRenamed={setSelectedId}
            />
            <IconButton
              icon="plus"
              label="Add item"
              variant="primary"
              onPress={() => addItem(selectedWishlist.id)}
            />
          </>
        )
      }
    >
      <QueryContent
        query={{ data: selectedWishlist, isError, refetch }}
        skeleton={<WishlistSkeleton />}
      >
        {wishlist => (
          <>
            <View style={styles.chips}>
              <WishlistChips
                wishlists={wishlists}
                selectedId={wishlist.id}
                onSelect={setSelectedId}
              />
            </View>
            {countWishlistItems(wishlist) === 0 ? (
              <EmptyWishlist onAddItem={() => addItem(wishlist.id)} />
            ) : (
              <WishlistItems key={wishlist.id} wishlist={wishlist} />
            )}
          </>
        )}
      </QueryContent>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  chips: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
