import { addCalendarMonths } from './dates';

const BATTERY_LIFE_MONTHS = 6;

/** True when `changedDate` is more than 6 months before `today`. */
export const isBatteryDue = (
  changedDate: string | null,
  today: string,
): boolean =>
  changedDate !== null &&
  addCalendarMonths(changedDate, BATTERY_LIFE_MONTHS) < today;
