import { QueryClient, type Query } from '@tanstack/react-query';

import type { Table } from '@/services/database/tables';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A commit that changes one of these tables refreshes the query. */
      tables: readonly Table[];
    };
  }
}

/** Queries read the local database, so they run offline and go stale only through a write. */
export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

export const refreshQueries = async (
  queryClient: QueryClient,
  changedTables: ReadonlySet<Table>,
): Promise<void> => {
  const predicate = (query: Query) =>
    query.meta?.tables.some(table => changedTables.has(table)) ?? false;

  // A screen that opens later must not start from stale data: an editor would keep it.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone does not restart a first fetch that began before the commit.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
};
