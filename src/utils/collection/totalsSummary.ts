import type {
  CollectionOverview,
  MatchTotals,
  StatusTotals,
} from '@/types/collection';

import type { Formatters } from '../formatters';

import { hasConditions } from './filters';

type TotalsSummary = StatusTotals & {
  label: string;
  countText: string;
  /** True when the amounts are those of every owned item. */
  isCollectionTotal: boolean;
};

/** Sold items have their own total, and are never added to the value of owned ones. */
export const summarizeTotals = (
  { filter, owned, sold }: MatchTotals,
  { ownedCount }: Pick<CollectionOverview, 'ownedCount'>,
  { formatCount, formatNumber }: Formatters,
): TotalsSummary => {
  if (filter.status === 'sold') {
    const countText = formatCount(sold.itemCount, 'item');
    return { ...sold, label: 'Sold for', countText, isCollectionTotal: false };
  }

  const noun = filter.status === 'all' ? 'owned item' : 'item';
  const ownedCountText = formatCount(ownedCount, noun);
  return hasConditions(filter)
    ? {
        ...owned,
        label: 'Value of matches',
        countText: `${formatNumber(owned.itemCount)} of ${ownedCountText}`,
        isCollectionTotal: false,
      }
    : {
        ...owned,
        label: 'Total value',
        countText: ownedCountText,
        isCollectionTotal: true,
      };
};
