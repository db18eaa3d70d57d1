import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/base/IconButton';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useRunAction } from '@/hooks/useRunAction';
import {
  useDeleteWishlist,
  useRenameWishlist,
} from '@/hooks/wishlist/useWishlists';
import type { WishlistSummary } from '@/types/wishlist';
import { countWishlistItems } from '@/utils/wishlist/wishlistText';

import { WishlistNameSheet } from './WishlistNameSheet';

type WishlistMenuProps = {
  wishlist: WishlistSummary;
  onRenamed: (wishlistId: string) => void;
};

export const WishlistMenu = ({
  wishlist,
  onRenamed,
}: WishlistMenuProps): ReactNode => {
  const runAction = useRunAction();
  const renameWishlist = useRenameWishlist();
  const deleteWishlist = useDeleteWishlist();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  // Fixed when the menu opens, so that a pull that changes the selection cannot redirect an action.
  const [target, setTarget] = useState(wishlist);

  const openMenu = () => {
    setTarget(wishlist);
    setOpenSheet('menu');
  };
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="List options"
        onPress={openMenu}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={target.name}
        actions={[
          {
            label: 'Rename list',
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: 'Delete list',
            icon: 'trash-can-outline',
            destructive: true,
            disabled: target.isDefault && countWishlistItems(target) === 0,
            onPress: () =>
              runAction(
                () => deleteWishlist(target),
                'Couldn’t delete. Try again.',
              ),
          },
        ]}
        onClose={closeSheet}
      />
      <WishlistNameSheet
        visible={openSheet === 'rename'}
        title="Rename list"
        initialValue={target.name}
        onSubmit={async name =>
          onRenamed(await renameWishlist({ id: target.id, name }))
        }
        onClose={closeSheet}
      />
    </>
  );
};
