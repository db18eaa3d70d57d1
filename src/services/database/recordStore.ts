import type { Clock, Unsubscribe } from '@/types/platform';
import type { SqlDatabase, SqlReader } from '@/types/sql';
import { toCalendarDate } from '@/utils/dates';

import { getDeviceState } from './deviceState';
import type { Table } from './tables';
import type { Transaction } from './transaction';

type ChangeListener = (changedTables: ReadonlySet<Table>) => void;

export type RecordStore = SqlReader & {
  /** Runs `work` atomically. It must read through `transaction`, or it deadlocks. */
  write: <Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Calls `listener` after each commit that changed a table. */
  subscribe: (listener: ChangeListener) => Unsubscribe;
};

type RecordStoreOptions = {
  database: SqlDatabase;
  clock: Clock;
  /** Runs last in every transaction. */
  beforeCommit: (transaction: Transaction) => Promise<void>;
};

export const createRecordStore = ({
  database,
  clock,
  beforeCommit,
}: RecordStoreOptions): RecordStore => {
  const listeners = new Set<ChangeListener>();

  return {
    query: (sql, parameters) => database.query(sql, parameters),

    write: async work => {
      const changedTables = new Set<Table>();
      const result = await database.transaction(async executor => {
        const clockOffsetMs = await getDeviceState(executor, 'clockOffsetMs');
        const transaction: Transaction = {
          ...executor,
          now: clock.now() + (clockOffsetMs ?? 0),
          today: toCalendarDate(clock.now()),
          changedTables,
          queuedEntities: new Set(),
        };
        const workResult = await work(transaction);
        await beforeCommit(transaction);
        return workResult;
      });

      if (changedTables.size > 0) {
        listeners.forEach(listener => listener(changedTables));
      }
      return result;
    },

    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
