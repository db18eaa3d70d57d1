import type { ValueOverview } from '@/types/value';

import { toMonth } from '../dates';

import { buildMonthlyValues, type MonthlyValue } from './monthlyValues';

const MAX_POINT_COUNT = 24;

export type ValueHistory = {
  points: MonthlyValue[];
  /** From the first point to the last. Null while there is only one. */
  change: {
    amountCents: number;
    startMonth: string;
    coversRange: boolean;
  } | null;
};

/** The last point is `currentValueCents`, because another device may have written the snapshot. */
export const buildValueHistory = (
  snapshots: ValueOverview['snapshots'],
  currentValueCents: number,
  today: string,
  rangeMonthCount: number,
): ValueHistory => {
  const currentMonth = toMonth(today);
  const points = buildMonthlyValues(
    [
      ...snapshots.filter(({ id }) => id < currentMonth),
      { id: currentMonth, totalValueCents: currentValueCents },
    ],
    today,
    Math.min(rangeMonthCount + 1, MAX_POINT_COUNT),
  );

  const [firstPoint] = points;
  if (!firstPoint || points.length === 1) {
    return { points, change: null };
  }
  return {
    points,
    change: {
      amountCents: currentValueCents - firstPoint.totalValueCents,
      startMonth: firstPoint.month,
      coversRange: points.length > rangeMonthCount,
    },
  };
};
