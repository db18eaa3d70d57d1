import { differenceInMonths } from 'date-fns/differenceInMonths';

import { countDaysBetween, toLocalDate } from '../dates';
import type { Formatters } from '../formatters';

/** Such as `23 days`, `7 months` or `2 years`. Returns null when less than a day has passed. */
export const formatElapsedTime = (
  startDate: string,
  endDate: string,
  { formatCount }: Formatters,
): string | null => {
  const monthCount = differenceInMonths(
    toLocalDate(endDate),
    toLocalDate(startDate),
  );
  if (monthCount >= 24) {
    return formatCount(Math.floor(monthCount / 12), 'year');
  }
  if (monthCount >= 3) {
    return formatCount(monthCount, 'month');
  }
  const dayCount = countDaysBetween(startDate, endDate);
  return dayCount > 0 ? formatCount(dayCount, 'day') : null;
};

/** Such as `Sep 2 – Dec 16, 2026`. The start has its year only when the years differ. */
export const formatDateRange = (
  startDate: string,
  endDate: string,
  { formatDate }: Formatters,
): string => {
  if (startDate === endDate) {
    return formatDate(endDate);
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'monthAndDay' : 'medium')} – ${formatDate(endDate)}`;
};
