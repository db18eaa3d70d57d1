export type WishlistParams = {
  /** Creates an item in `wishlistId` when `wishlistItemId` is omitted. */
  WishlistItemEditor: { wishlistId: string; wishlistItemId?: string };
  FindSimilar: { instrumentId: string } | { wishlistItemId: string };
};
