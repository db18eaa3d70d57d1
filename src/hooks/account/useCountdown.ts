import { useState } from 'react';

import { millisecondsInSecond } from 'date-fns/constants';

import { useServices } from '@/store/ServicesContext';

import { useCurrentTime } from './useCurrentTime';

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Follows the clock, because timers pause while the user reads mail in another app. */
export const useCountdown = (durationSeconds: number): Countdown => {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(clock.now);
  const elapsedMs = Math.max(
    useCurrentTime(millisecondsInSecond) - startTime,
    0,
  );
  const elapsedSeconds = Math.floor(elapsedMs / millisecondsInSecond);

  return {
    remainingSeconds: Math.max(durationSeconds - elapsedSeconds, 0),
    restartCountdown: () => setStartTime(clock.now()),
  };
};
