import type { Clock } from '@/types/platform';

type FakeClock = Clock & {
  setTime: (time: Date) => void;
  advanceBy: (milliseconds: number) => void;
};

/** The time changes only through `setTime` and `advanceBy`. */
export const createFakeClock = (initialTime: Date): FakeClock => {
  let timestamp = initialTime.getTime();

  return {
    now: () => timestamp,
    setTime: time => {
      timestamp = time.getTime();
    },
    advanceBy: milliseconds => {
      timestamp += milliseconds;
    },
  };
};
