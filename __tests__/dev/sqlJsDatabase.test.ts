import { createTestDatabase } from '../support/app/createTestDatabase';

const INSERT_BRAND = 'INSERT INTO brands VALUES (?)';
const SELECT_BRANDS = 'SELECT name FROM brands';

const createBrandDatabase = async () => {
  const database = await createTestDatabase();
  await database.execute('CREATE TABLE brands (name TEXT)');
  return database;
};

it('rolls back a transaction whose write fails', async () => {
  const database = await createBrandDatabase();
  database.failNextWrite(1);

  const transaction = database.transaction(async executor => {
    await executor.execute(INSERT_BRAND, ['Fender']);
    await executor.execute(INSERT_BRAND, ['Gibson']);
  });

  await expect(transaction).rejects.toThrow('database or disk is full');
  expect(await database.query(SELECT_BRANDS)).toEqual([]);
});

it('delays an outer statement until the transaction commits', async () => {
  const database = await createBrandDatabase();

  const [, rows] = await Promise.all([
    database.transaction(async executor => {
      await executor.execute(INSERT_BRAND, ['Fender']);
      await executor.execute(INSERT_BRAND, ['Gibson']);
    }),
    database.query(SELECT_BRANDS),
  ]);

  expect(rows).toEqual([{ name: 'Fender' }, { name: 'Gibson' }]);
});

it('reads the current value through a cached PRAGMA statement', async () => {
  const database = await createTestDatabase();
  await database.query('PRAGMA user_version');

  await database.execute('PRAGMA user_version = 3');

  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: 3 },
  ]);
});

it('rejects two statements in one call', async () => {
  const database = await createTestDatabase();

  await expect(database.query('SELECT 1; SELECT 2')).rejects.toThrow(
    'more than one statement',
  );
});

it('rejects a math function that the phone lacks', async () => {
  const database = await createTestDatabase();

  await expect(database.query('SELECT floor(1.5)')).rejects.toThrow(
    'sql uses "floor"',
  );
});
