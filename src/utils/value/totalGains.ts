import type { CollectionTotals } from '@/types/instruments';
import type { SalesTotals } from '@/types/value';

import { calculateGain, type Gain } from '../gain';

/** Has no percentage while an item has a value but no price, which would inflate it. */
export const calculateDifference = (totals: CollectionTotals): Gain => {
  const gain = calculateGain(totals.totalValueCents, totals.totalCostCents);
  return totals.unpricedItemCount > 0 ? { ...gain, percent: null } : gain;
};

/** Covers the sold items that have a purchase price. Returns null when none has. */
export const calculateRealizedGain = (sales: SalesTotals): Gain | null =>
  sales.unpricedItemCount === sales.itemCount
    ? null
    : calculateGain(sales.pricedProceedsCents, sales.costCents);
