import { useEffect, useState } from 'react';

import { useServices } from '@/store/ServicesContext';

/** Returns epoch milliseconds, read again every `intervalMs`. */
export const useCurrentTime = (intervalMs: number): number => {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(clock.now);

  useEffect(() => {
    const intervalId = setInterval(
      () => setCurrentTime(clock.now()),
      intervalMs,
    );
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);

  return currentTime;
};
