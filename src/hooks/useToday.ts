import { useEffect, useState } from 'react';

import { endOfDay } from 'date-fns/endOfDay';

import { useServices } from '@/store/ServicesContext';
import { toCalendarDate } from '@/utils/dates';

/** Keeps a timer that fires slightly early from reading the old date. */
const MIDNIGHT_MARGIN_MS = 1000;

/** Returns the calendar date, read again at midnight and when the app returns to the foreground. */
export const useToday = (): string => {
  const { clock, foregroundMonitor } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  // `today` is a dependency so that each new day schedules the next timer.
  useEffect(() => {
    const updateToday = () => setToday(toCalendarDate(clock.now()));
    const now = clock.now();
    const timer = setTimeout(
      updateToday,
      endOfDay(now).getTime() - now + MIDNIGHT_MARGIN_MS,
    );
    const unsubscribe = foregroundMonitor.subscribe(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, foregroundMonitor, today]);

  return today;
};
