import type { Query, QueryClient } from '@tanstack/react-query';

import type { RecordStore } from '@/services/database/recordStore';
import type { Table } from '@/services/database/tables';
import type { Unsubscribe } from '@/types/platform';

/** Longer than the screen transition that follows a save. */
const UNFOCUSED_REFETCH_DELAY_MS = 600;

const hasFocusedObserver = (query: Query): boolean =>
  query.observers.some(({ options }) => options.meta?.isFocused?.() ?? true);

const refetchInvalidatedQueries = (
  queryClient: QueryClient,
  isIncluded: (query: Query) => boolean = () => true,
): Promise<void> =>
  queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: query =>
      query.meta !== undefined &&
      query.state.isInvalidated &&
      isIncluded(query),
  });

export const refetchFocusedQueries = (
  queryClient: QueryClient,
): Promise<void> => refetchInvalidatedQueries(queryClient, hasFocusedObserver);

const invalidateTables = async (
  queryClient: QueryClient,
  changedTables: ReadonlySet<Table>,
): Promise<void> => {
  const predicate = (query: Query) =>
    query.meta?.tables.some(table => changedTables.has(table)) ?? false;

  // A screen that opens later must not start from stale data.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // Invalidation alone does not restart a fetch that began before the commit.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate, refetchType: 'none' });
};

/**
 * After each commit, refetches the affected queries of the focused screen at once, and those of
 * the other mounted screens after a delay, in which further commits share one refetch.
 */
export const startQueryRefresh = (
  queryClient: QueryClient,
  recordStore: RecordStore,
): Unsubscribe => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = recordStore.subscribe(async changedTables => {
    timer ??= setTimeout(() => {
      timer = undefined;
      void refetchInvalidatedQueries(queryClient);
    }, UNFOCUSED_REFETCH_DELAY_MS);
    await invalidateTables(queryClient, changedTables);
    await refetchFocusedQueries(queryClient);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};
