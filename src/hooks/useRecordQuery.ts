import { useContext } from 'react';

import { NavigationContext } from '@react-navigation/native';
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Table } from '@/services/database/tables';
import { useServices } from '@/store/ServicesContext';
import type { SqlReader } from '@/types/sql';

type RecordQueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'queryKey' | 'enabled' | 'placeholderData' | 'gcTime' | 'structuralSharing'
> & {
  /** Every table that `read` depends on. */
  tables: readonly Table[];
  read: (reader: SqlReader) => Promise<Data>;
};

/** Reads the database, and again whenever an edit, import or pull changes one of `tables`. */
export const useRecordQuery = <Data>({
  tables,
  read,
  ...options
}: RecordQueryOptions<Data>): UseQueryResult<Data> => {
  const { recordStore } = useServices();
  const navigation = useContext(NavigationContext);
  return useQuery({
    ...options,
    queryFn: () => read(recordStore),
    meta: { tables, isFocused: navigation?.isFocused },
  });
};
