/** How many records reference a brand, tag, location or type. */
export type Usage = {
  /** Includes sold instruments. */
  instrumentCount: number;
  wishlistItemCount: number;
};

export type WithUsage<Item> = Item & Usage;
