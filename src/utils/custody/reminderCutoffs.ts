import { addDays } from 'date-fns/addDays';

import { isBatteryDue } from '../battery';
import { addCalendarMonths, toCalendarDate, toLocalDate } from '../dates';

const MAX_VALUE_AGE_MONTHS = 12;

const getNextDate = (date: string): string =>
  toCalendarDate(addDays(toLocalDate(date), 1));

/**
 * Returns the latest change date at which a battery is due on `today`. It searches with
 * `isBatteryDue`, because subtracting months disagrees with that rule at the end of a month.
 */
export const getBatteryCutoffDate = (today: string): string => {
  let date = today;
  while (!isBatteryDue(date, today)) {
    date = addCalendarMonths(date, -1);
  }
  while (isBatteryDue(getNextDate(date), today)) {
    date = getNextDate(date);
  }
  return date;
};

/** An estimate from before the returned epoch milliseconds is a year old or more on `today`. */
export const getValueCutoffTime = (today: string): number => {
  const lastStaleDate = addCalendarMonths(today, -MAX_VALUE_AGE_MONTHS);
  return toLocalDate(getNextDate(lastStaleDate)).getTime();
};
