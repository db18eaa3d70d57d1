import { migrateDatabase } from '@/services/database/migrateDatabase';
import { TABLES } from '@/services/database/tables';

import { createTestDatabase } from '../../support/app/createTestDatabase';

const FIRST_MIGRATION = [
  'CREATE TABLE item (name TEXT)',
  "INSERT INTO item VALUES ('kept')",
];

it('creates exactly the tables that the app lists', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  const rows = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  expect(rows.map(row => row.name).sort()).toEqual([...TABLES].sort());
});

it('applies only new migrations to an existing database', async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [
    FIRST_MIGRATION,
    ['ALTER TABLE item ADD size INTEGER'],
  ]);

  expect(await database.query('SELECT * FROM item')).toEqual([
    { name: 'kept', size: null },
  ]);
});

it('rolls back a migration that fails partway', async () => {
  const database = await createTestDatabase();

  await expect(
    migrateDatabase(database, [
      FIRST_MIGRATION,
      ['DELETE FROM item', 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(await database.query('SELECT * FROM item')).toEqual([
    { name: 'kept' },
  ]);
});

it('refuses a database from a newer app version', async () => {
  const database = await createTestDatabase();
  await database.execute('PRAGMA user_version = 7');

  await expect(migrateDatabase(database, [FIRST_MIGRATION])).rejects.toThrow(
    'user_version 7 exceeds supported version 1',
  );
});
