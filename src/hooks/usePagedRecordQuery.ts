import { useState } from 'react';

import { keepPreviousData, type QueryKey } from '@tanstack/react-query';

import type { Table } from '@/services/database/tables';
import type { SqlReader } from '@/types/sql';

import { useRecordQuery } from './useRecordQuery';

const PAGE_SIZE = 40;

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  tables: readonly Table[];
  /** Returns the first `limit` items. */
  read: (reader: SqlReader, limit: number) => Promise<Item[]>;
};

export type PagedQuery<Item> = {
  /** The items of the previous `queryKey` stay until the next ones load. */
  data: Item[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
};

/** A `useRecordQuery` whose limit grows as a list scrolls. */
export const usePagedRecordQuery = <Item>({
  queryKey,
  tables,
  read,
}: PagedQueryOptions<Item>): PagedQuery<Item> => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, isError, refetch } = useRecordQuery<Item[]>({
    queryKey: [...queryKey, limit],
    tables,
    read: reader => read(reader, limit),
    placeholderData: keepPreviousData,
  });

  const loadNextPage = () => {
    if (data?.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  };

  return { data, isError, refetch, loadNextPage };
};
