export type WishlistParams = {
  FindSimilar: { instrumentId: string } | { wishlistItemId: string };
};
