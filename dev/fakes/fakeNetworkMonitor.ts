import type { NetworkMonitor } from '@/types/platform';

type FakeNetworkMonitor = NetworkMonitor & {
  setOnline: (isOnline: boolean) => void;
};

/** Starts online. */
export const createFakeNetworkMonitor = (): FakeNetworkMonitor => {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isConnected = true;

  return {
    isOnline: async () => isConnected,
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline: isOnline => {
      isConnected = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
};
