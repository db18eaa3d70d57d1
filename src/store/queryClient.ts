import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Table } from '@/services/database/tables';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A commit that changes one of these tables refreshes the query. */
      tables: readonly Table[];
      /** Tells whether the observer's screen has focus. Undefined outside a screen. */
      isFocused?: () => boolean;
    };
  }
}

// The default, a timer, lets a frame of loading state through before each result.
notifyManager.setScheduler(queueMicrotask);

/** Queries read the local database, so they run offline and go stale only through a write. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
