import type { Usage } from '@/types/settings';

import type { Formatters } from '../formatters';

export const isInUse = (usage: Usage): boolean =>
  usage.instrumentCount + usage.wishlistItemCount > 0;

/** Such as `3 items and 1 wishlist item`. */
export const formatUsage = (
  { instrumentCount, wishlistItemCount }: Usage,
  { formatCount }: Formatters,
): string => {
  const parts = [
    instrumentCount > 0 && formatCount(instrumentCount, 'item'),
    wishlistItemCount > 0 && formatCount(wishlistItemCount, 'wishlist item'),
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(' and ') : 'Not used';
};
