import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string, and a month is `YYYY-MM`. Both sort as text.

/** Returns the calendar date of an instant in the device's time zone. */
export const toCalendarDate = (instant: Date | number): string =>
  lightFormat(instant, 'yyyy-MM-dd');

/** Returns the start of `calendarDate` in the device's time zone. */
export const toLocalDate = (calendarDate: string): Date =>
  parseISO(calendarDate);

export const toMonth = (calendarDate: string): string =>
  calendarDate.slice(0, 7);

/** Clamps to the end of a shorter month: August 31 plus 6 months is February 28. */
export const addCalendarMonths = (
  calendarDate: string,
  monthCount: number,
): string => toCalendarDate(addMonths(toLocalDate(calendarDate), monthCount));

export const countDaysBetween = (startDate: string, endDate: string): number =>
  differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));

export const getLaterDate = (first: string, second: string): string =>
  first > second ? first : second;
