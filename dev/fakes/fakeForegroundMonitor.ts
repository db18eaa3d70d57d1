import type { ForegroundMonitor } from '@/types/platform';

type FakeForegroundMonitor = ForegroundMonitor & {
  enterForeground: () => void;
};

export const createFakeForegroundMonitor = (): FakeForegroundMonitor => {
  const listeners = new Set<() => void>();

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    enterForeground: () => listeners.forEach(listener => listener()),
  };
};
