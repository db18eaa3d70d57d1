import { RecordNotFoundError } from '@/types/errors';

/** Replaces only the native object, so the library's own queue and transactions run. */
const setUpDatabase = () => {
  const runStatement = jest.fn(() => ({ results: [] }));
  const nativeSqlite = {
    open: jest.fn(),
    close: jest.fn(),
    execute: runStatement,
    executeAsync: async (...parameters) => runStatement(...parameters),
  };
  jest.resetModules();
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => nativeSqlite },
  }));
  return {
    database: jest.requireActual('@/platform/database').createDatabase(),
    runStatement,
    getStatements: () => runStatement.mock.calls.map(([, sql]) => sql),
    failStatement: (failingSql, message) =>
      runStatement.mockImplementation((_name, sql) => {
        if (sql === failingSql) {
          throw new Error(message);
        }
        return { results: [] };
      }),
  };
};

it('configures the connection once, before the first statement', async () => {
  const { database, getStatements } = setUpDatabase();

  await database.query('SELECT 1');
  await database.query('SELECT 2');

  expect(getStatements()).toEqual([
    'PRAGMA journal_mode = WAL',
    'PRAGMA temp_store = MEMORY',
    'SELECT 1',
    'SELECT 2',
  ]);
});

it('returns the rows of a query', async () => {
  const { database, runStatement } = setUpDatabase();
  runStatement.mockReturnValue({ results: [{ model: 'Jazzmaster' }] });

  expect(await database.query('SELECT model')).toEqual([
    { model: 'Jazzmaster' },
  ]);
});

it('binds parameters unchanged', async () => {
  const { database, runStatement } = setUpDatabase();

  await database.execute('INSERT', ['Jazzmaster', 95_000, null]);

  expect(runStatement).toHaveBeenLastCalledWith('tonecase.sqlite', 'INSERT', [
    'Jazzmaster',
    95_000,
    null,
  ]);
});

it('returns the result of a committed transaction', async () => {
  const { database } = setUpDatabase();

  expect(await database.transaction(async () => 'saved')).toBe('saved');
});

it('runs an outer statement only after the running transaction commits', async () => {
  const { database, getStatements } = setUpDatabase();
  let outerQuery;

  await database.transaction(async executor => {
    outerQuery = database.query('SELECT');
    await executor.execute('INSERT');
  });
  await outerQuery;

  expect(getStatements().slice(2)).toEqual([
    'BEGIN TRANSACTION',
    'INSERT',
    'COMMIT',
    'SELECT',
  ]);
});

it('rolls back and rethrows the original error of a failed transaction', async () => {
  const { database, getStatements } = setUpDatabase();
  const error = new RecordNotFoundError('instrument', 'a1');

  await expect(database.transaction(() => Promise.reject(error))).rejects.toBe(
    error,
  );
  expect(getStatements().at(-1)).toBe('ROLLBACK');
});

it('keeps the original error when SQLite has already rolled back', async () => {
  const { database, failStatement } = setUpDatabase();
  failStatement('ROLLBACK', 'no transaction is active');
  const error = new Error('database or disk is full');

  await expect(database.transaction(() => Promise.reject(error))).rejects.toBe(
    error,
  );
});

it('rejects when the commit fails', async () => {
  const { database, failStatement } = setUpDatabase();
  failStatement('COMMIT', 'database or disk is full');

  await expect(database.transaction(async () => 'saved')).rejects.toThrow(
    'database or disk is full',
  );
});

it('opens the database again after a failed attempt', async () => {
  const { database, runStatement } = setUpDatabase();
  runStatement.mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await expect(database.query('SELECT 1')).rejects.toThrow('disk I/O error');

  expect(await database.query('SELECT 1')).toEqual([]);
});
