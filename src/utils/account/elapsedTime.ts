import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

import { toCalendarDate } from '../dates';
import type { Formatters } from '../formatters';

/** Such as `2 min ago`, or the date after a day. Hermes lacks `Intl.RelativeTimeFormat`. */
export const formatElapsedTime = (
  timestamp: number,
  now: number,
  { formatDate }: Formatters,
): string => {
  const elapsedMs = now - timestamp;
  if (elapsedMs < millisecondsInMinute) {
    return 'just now';
  }
  if (elapsedMs < millisecondsInHour) {
    return `${Math.floor(elapsedMs / millisecondsInMinute)} min ago`;
  }
  if (elapsedMs < millisecondsInDay) {
    return `${Math.floor(elapsedMs / millisecondsInHour)} hr ago`;
  }
  return formatDate(toCalendarDate(timestamp));
};
