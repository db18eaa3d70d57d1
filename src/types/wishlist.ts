import type { InstrumentSummary, InstrumentType } from './instruments';
import type { LiveRecord } from './records';

export type WishlistItem = LiveRecord<'wishlist_item'>;

export type WishlistSummary = {
  id: string;
  name: string;
  /** True for the built-in list, which holds the items that have no other. */
  isDefault: boolean;
  /** Items that are not bought yet. */
  openCount: number;
  boughtCount: number;
  /** Open items that have no target price. */
  unpricedCount: number;
  /** The sum over open items. */
  totalTargetCents: number;
};

/** An item with its references resolved, ready to display. */
export type WishlistItemSummary = WishlistItem & {
  /** Brand and model. */
  name: string;
  brandName: string | null;
  type: InstrumentType;
  /** Null while the item is open, and after its instrument is deleted. */
  boughtInstrument: InstrumentSummary | null;
};

export type WishlistItemFields = Pick<
  WishlistItemSummary,
  | 'wishlistId'
  | 'typeId'
  | 'brandName'
  | 'model'
  | 'targetPriceCents'
  | 'priority'
  | 'notes'
>;

export type WishlistItemEdit = {
  /** The item as it was when the editor opened; null for a new one. */
  initial: WishlistItemSummary | null;
  fields: WishlistItemFields;
};

export type WishlistEditorData = {
  wishlists: WishlistSummary[];
  /** Null when the editor creates an item. */
  item: WishlistItemSummary | null;
};
