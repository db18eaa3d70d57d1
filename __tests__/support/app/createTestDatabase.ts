import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlExecutor } from '@/types/sql';

import { createSqlJsDatabase } from '../../../dev/fakes/sqlJsDatabase';

type TestDatabase = SqlDatabase & {
  /** Makes one `execute` call reject as on a full disk, after `skipCount` successful ones. */
  failNextWrite: (skipCount?: number) => void;
  /** Frees WebAssembly memory, which the garbage collector does not. */
  close: () => void;
};

/** Returns an empty in-memory database with no migration applied. */
export const createTestDatabase = async (): Promise<TestDatabase> => {
  const { Database } = await initSqlJs();
  const connection = new Database();
  const database = createSqlJsDatabase(connection);
  let writeCount = 0;
  let failingWriteNumber: number | null = null;

  const injectFailure = (executor: SqlExecutor): SqlExecutor => ({
    query: executor.query,
    execute: async (sql, parameters) => {
      writeCount += 1;
      if (writeCount === failingWriteNumber) {
        throw new Error('database or disk is full');
      }
      await executor.execute(sql, parameters);
    },
  });

  return {
    ...injectFailure(database),
    transaction: work =>
      database.transaction(executor => work(injectFailure(executor))),
    failNextWrite: (skipCount = 0) => {
      failingWriteNumber = writeCount + skipCount + 1;
    },
    close: () => connection.close(),
  };
};
