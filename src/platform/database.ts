import {
  type NitroSQLiteConnection,
  open,
  type Transaction,
} from 'react-native-nitro-sqlite';

import type { SqlDatabase, SqlExecutor, SqlValue } from '@/types/sql';

export const DATABASE_FILE_NAME = 'tonecase.sqlite';

const openConnection = (): NitroSQLiteConnection => {
  const connection = open({ name: DATABASE_FILE_NAME });
  try {
    connection.execute('PRAGMA journal_mode = WAL');
    // Before Android 13 SQLite finds no temporary directory, so large sorts and VACUUM would fail.
    connection.execute('PRAGMA temp_store = MEMORY');
  } catch (error) {
    connection.close();
    throw error;
  }
  return connection;
};

// nitro-sqlite binds a whole number as INTEGER, so parameters need no conversion.
const createExecutor = (
  getTarget: () => NitroSQLiteConnection | Transaction,
): SqlExecutor => ({
  query: async <Row>(sql: string, parameters?: SqlValue[]) => {
    const { rows } = await getTarget().executeAsync(sql, parameters);
    // Only the caller knows which columns its statement selects.
    return rows._array as Row[];
  },
  execute: async (sql, parameters) => {
    await getTarget().executeAsync(sql, parameters);
  },
});

/**
 * Opens the file on first use, so that a failure reaches an error screen and can be retried.
 * The connection queues its statements behind a running transaction.
 */
export const createDatabase = (): SqlDatabase => {
  let connection: NitroSQLiteConnection | undefined;
  const getConnection = () => (connection ??= openConnection());

  return {
    ...createExecutor(getConnection),
    transaction: async work => {
      let workError: unknown;
      try {
        return await getConnection().transaction(async transaction => {
          try {
            return await work(createExecutor(() => transaction));
          } catch (error) {
            workError = error;
            throw error;
          }
        });
      } catch (wrappedError) {
        // nitro-sqlite wraps every error, which would break callers' instanceof checks.
        throw workError ?? wrappedError;
      }
    },
  };
};
