import type { NetworkMonitor } from '@/types/platform';

export const browserNetworkMonitor: NetworkMonitor = {
  isOnline: async () => navigator.onLine,
  subscribe: listener => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => controller.abort();
  },
};
