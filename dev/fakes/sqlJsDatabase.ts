import type { Database, Statement } from 'sql.js';

import type { SqlDatabase, SqlExecutor, SqlValue } from '@/types/sql';

const MAX_CACHED_STATEMENTS = 200;

/** Features that sql.js has and the phone's SQLite build lacks. */
const UNSUPPORTED_FEATURE =
  /\b(ceil|ceiling|exp|floor|fts\d|ln|log|log10|mod|pow|power|sqrt|trunc)\s*\(/i;

const prepareStatement = (connection: Database, sql: string): Statement => {
  const feature = UNSUPPORTED_FEATURE.exec(sql)?.[1];
  if (feature) {
    throw new Error(`sql uses "${feature}", which nitro-sqlite lacks: ${sql}`);
  }
  const statement = connection.prepare(sql);
  if (statement.getSQL().trim() !== sql.trim()) {
    statement.free();
    throw new Error(`sql contains more than one statement: ${sql}`);
  }
  return statement;
};

/** `getAsObject` would decode the column names again for every row. */
const readRows = (statement: Statement): unknown[] => {
  const rows: unknown[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const values = statement.get();
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => (row[name] = values[index]));
    rows.push(row);
  }
  return rows;
};

/**
 * Adapts a sql.js connection. `persist` receives the database file after each write,
 * and the write resolves once it has been stored.
 */
export const createSqlJsDatabase = (
  connection: Database,
  persist?: (bytes: Uint8Array) => Promise<void>,
): SqlDatabase => {
  const statementCache = new Map<string, Statement>();
  let queueTail: Promise<unknown> = Promise.resolve();

  const clearStatementCache = () => {
    statementCache.forEach(statement => statement.free());
    statementCache.clear();
  };

  const getStatement = (sql: string) => {
    if (statementCache.size > MAX_CACHED_STATEMENTS) {
      clearStatementCache();
    }
    const statement =
      statementCache.get(sql) ?? prepareStatement(connection, sql);
    statementCache.set(sql, statement);
    return statement;
  };

  const query = async <Row>(sql: string, parameters: SqlValue[] = []) => {
    const statement = getStatement(sql);
    try {
      statement.bind(parameters);
      // The caller declares the row shape of its own statement.
      return readRows(statement) as Row[];
    } finally {
      statement.reset();
    }
  };

  const executor: SqlExecutor = {
    query,
    execute: async (sql, parameters) => {
      await query(sql, parameters);
    },
  };

  const runTransaction: SqlDatabase['transaction'] = async work => {
    connection.run('BEGIN');
    try {
      const result = await work(executor);
      connection.run('COMMIT');
      return result;
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
  };

  const enqueueTask = <Result>(task: () => Promise<Result>) => {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };

  const enqueueWrite = <Result>(write: () => Promise<Result>) =>
    enqueueTask(async () => {
      const result = await write();
      if (persist) {
        // `export` reopens the connection, which invalidates prepared statements.
        clearStatementCache();
        await persist(connection.export());
      }
      return result;
    });

  return {
    query: (sql, parameters) => enqueueTask(() => query(sql, parameters)),
    execute: (sql, parameters) =>
      enqueueWrite(() => executor.execute(sql, parameters)),
    transaction: work => enqueueWrite(() => runTransaction(work)),
  };
};
