import type { ScreenWakeLock } from '@/types/platform';

type FakeScreenWakeLock = ScreenWakeLock & { isAcquired: boolean };

export const createFakeScreenWakeLock = (): FakeScreenWakeLock => {
  const wakeLock: FakeScreenWakeLock = {
    isAcquired: false,
    acquire: () => {
      wakeLock.isAcquired = true;
    },
    release: () => {
      wakeLock.isAcquired = false;
    },
  };
  return wakeLock;
};
