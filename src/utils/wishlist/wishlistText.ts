import type { WishlistItem, WishlistSummary } from '@/types/wishlist';

import type { Formatters } from '../formatters';
import { joinWithDots } from '../text';

export const PRIORITIES = [1, 2, 3] as const;

export const PRIORITY_LABELS: Record<WishlistItem['priority'], string> = {
  1: 'High',
  2: 'Medium',
  3: 'Low',
};

export const countWishlistItems = ({
  openCount,
  boughtCount,
}: WishlistSummary): number => openCount + boughtCount;

/** Such as `3 items · $4,130 at your target prices`. */
export const formatWishlistTotals = (
  { openCount, unpricedCount, totalTargetCents }: WishlistSummary,
  { formatCount, formatMoney, formatNumber }: Formatters,
): string => {
  if (openCount === 0) {
    return 'Nothing left to buy';
  }
  if (unpricedCount === openCount) {
    return formatCount(openCount, 'item');
  }
  return joinWithDots([
    formatCount(openCount, 'item'),
    `${formatMoney(totalTargetCents)} at your target ${openCount === 1 ? 'price' : 'prices'}`,
    unpricedCount > 0 && `${formatNumber(unpricedCount)} without a target`,
  ]);
};

export const describeWishlistDeletion = (
  wishlist: WishlistSummary,
  { formatCount }: Formatters,
): string => {
  const itemCount = countWishlistItems(wishlist);
  if (itemCount === 0) {
    return 'This list is empty.';
  }
  const consequence = `This also deletes its ${formatCount(itemCount, 'item')}.`;
  return wishlist.boughtCount === 0
    ? consequence
    : `${consequence} Gear you bought stays in your collection.`;
};
