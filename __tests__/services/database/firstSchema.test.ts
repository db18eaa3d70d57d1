import { migrateDatabase } from '@/services/database/migrateDatabase';
import { INITIAL_SCHEMA } from '@/services/database/migrations/001-initial-schema';
import { calculateOwnedTotals } from '@/services/repositories/collectionTotals';
import { getSyncSummary } from '@/services/sync/syncSummary';

import { createTestDatabase } from '../../support/app/createTestDatabase';

const createFirstSchemaDatabase = async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database, [INITIAL_SCHEMA]);
  return database;
};

it('keeps an instrument of the first schema in the totals', async () => {
  const database = await createFirstSchemaDatabase();
  await database.execute(
    `INSERT INTO instrument (id, updated_at, change_id, deleted, search_text, media_keys, data)
     VALUES ('guitar', 1, 'a', 0, '', '[]', ?)`,
    [JSON.stringify({ status: 'owned', estimatedValueCents: 95_000 })],
  );

  await migrateDatabase(database);

  expect(await calculateOwnedTotals(database)).toMatchObject({
    itemCount: 1,
    totalValueCents: 95_000,
  });
});

it('keeps a queued download of the first schema pending', async () => {
  const database = await createFirstSchemaDatabase();
  await database.execute("INSERT INTO media_download VALUES ('key')");

  await migrateDatabase(database);

  expect(await getSyncSummary(database)).toMatchObject({
    pendingDownloadCount: 1,
  });
});
