import type { LiveRecord } from '@/types/records';

import { addCalendarMonths, toMonth } from '../dates';

/** `month` is `YYYY-MM`. */
export type MonthlyValue = { month: string; totalValueCents: number };

/**
 * Returns up to `monthCount` months that end with the current one and start no earlier than
 * the first of `snapshots`, which is sorted by month. A month with none keeps the previous value.
 */
export const buildMonthlyValues = (
  snapshots: Pick<LiveRecord<'value_snapshot'>, 'id' | 'totalValueCents'>[],
  today: string,
  monthCount: number,
): MonthlyValue[] =>
  Array.from({ length: monthCount }, (_, index) =>
    toMonth(addCalendarMonths(today, index + 1 - monthCount)),
  ).flatMap(month => {
    const snapshot = snapshots.filter(({ id }) => id <= month).at(-1);
    return snapshot ? { month, totalValueCents: snapshot.totalValueCents } : [];
  });
