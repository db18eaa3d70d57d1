import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useCreateWishlist } from '@/hooks/wishlist/useWishlists';
import type { WishlistSummary } from '@/types/wishlist';

import { WishlistNameSheet } from './WishlistNameSheet';

type WishlistChipsProps = {
  wishlists: WishlistSummary[];
  selectedId: string;
  onSelect: (wishlistId: string) => void;
};

export const WishlistChips = ({
  wishlists,
  selectedId,
  onSelect,
}: WishlistChipsProps): ReactNode => {
  const createWishlist = useCreateWishlist();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ChipRow>
        {wishlists.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        <Chip
          label="New list"
          icon="plus"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <WishlistNameSheet
        visible={isSheetOpen}
        title="New list"
        submitLabel="Create list"
        onSubmit={async name => onSelect(await createWishlist(name))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
