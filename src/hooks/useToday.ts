import { useSyncExternalStore } from 'react';

import { AppState } from 'react-native';

import { useServices } from '@/store/ServicesContext';
import type { Unsubscribe } from '@/types/platform';
import { toCalendarDate } from '@/utils/dates';

const subscribeToAppState = (onChange: () => void): Unsubscribe => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** Returns the calendar date, read again when the app returns to the foreground. */
export const useToday = (): string => {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    toCalendarDate(clock.now()),
  );
};
