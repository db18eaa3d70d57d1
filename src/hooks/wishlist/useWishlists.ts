import type { UseQueryResult } from '@tanstack/react-query';

import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import {
  createWishlist,
  deleteWishlist,
  listWishlists,
  renameWishlist,
  WISHLIST_TABLES,
} from '@/services/repositories/wishlists';
import type { WishlistSummary } from '@/types/wishlist';
import { describeWishlistDeletion } from '@/utils/wishlist/wishlistText';

export const useWishlists = (): UseQueryResult<WishlistSummary[]> =>
  useRecordQuery({
    queryKey: ['wishlists'],
    tables: WISHLIST_TABLES,
    read: listWishlists,
  });

export const useCreateWishlist = (): RecordMutation<string, string> =>
  useRecordMutation(createWishlist);

export const useRenameWishlist = (): RecordMutation<
  Pick<WishlistSummary, 'id' | 'name'>,
  string
> => useRecordMutation(renameWishlist);

/** Returns a function that asks for confirmation, deletes the list and offers Undo. */
export const useDeleteWishlist = (): ((
  wishlist: WishlistSummary,
) => Promise<void>) => {
  const formatters = useFormatters();
  const confirm = useConfirm();
  const writeWithUndo = useUndoableWrite();

  return async wishlist => {
    const isConfirmed = await confirm({
      title: `Delete “${wishlist.name}”?`,
      message: describeWishlistDeletion(wishlist, formatters),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await writeWithUndo({
        apply: transaction => deleteWishlist(transaction, wishlist.id),
        message: `“${wishlist.name}” deleted`,
      });
    }
  };
};
