import type { UseQueryResult } from '@tanstack/react-query';

import {
  usePagedRecordQuery,
  type PagedQuery,
} from '@/hooks/usePagedRecordQuery';
import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableAction } from '@/hooks/useUndoableAction';
import { updateRecord } from '@/services/database/recordWrites';
import {
  getWishlistItem,
  listWishlistItems,
  saveWishlistItem,
  WISHLIST_ITEM_TABLES,
} from '@/services/repositories/wishlistItems';
import { listWishlists } from '@/services/repositories/wishlists';
import type {
  WishlistEditorData,
  WishlistItemEdit,
  WishlistItemSummary,
} from '@/types/wishlist';

export const useWishlistItems = (
  wishlistId: string,
): PagedQuery<WishlistItemSummary> =>
  usePagedRecordQuery({
    queryKey: ['wishlistItems', wishlistId],
    tables: WISHLIST_ITEM_TABLES,
    read: (reader, limit) => listWishlistItems(reader, wishlistId, limit),
  });

/** The data is null when the edited item no longer exists. */
export const useWishlistEditorData = (
  wishlistItemId: string | undefined,
): UseQueryResult<WishlistEditorData | null> =>
  useRecordQuery({
    queryKey: ['wishlistEditorData', wishlistItemId],
    tables: WISHLIST_ITEM_TABLES,
    read: async reader => {
      const wishlists = await listWishlists(reader);
      if (wishlistItemId === undefined) {
        return { wishlists, item: null };
      }
      const item = await getWishlistItem(reader, wishlistItemId);
      return item && { wishlists, item };
    },
  });

export const useSaveWishlistItem = (): RecordMutation<WishlistItemEdit> =>
  useRecordMutation(saveWishlistItem);

/** Returns a press handler that unlinks a bought item from its instrument. */
export const useReopenWishlistItem = (id: string): (() => void) =>
  useUndoableAction({
    apply: transaction =>
      updateRecord(transaction, 'wishlist_item', id, {
        boughtInstrumentId: null,
      }),
    message: 'Back on your wishlist',
  });
