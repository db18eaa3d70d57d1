import initSqlJs from 'sql.js';

import { eraseDeviceData } from '@/services/eraseDeviceData';
import {
  getPhotoDirectory,
  getThumbnailDirectory,
} from '@/services/files/photoFiles';
import { createTemporaryDirectory } from '@/services/files/temporaryFiles';
import type { SqlReader } from '@/types/sql';

import { createSqlJsDatabase } from '../../dev/fakes/sqlJsDatabase';
import { createTestServices } from '../support/app/createTestServices';
import { insertInstrument } from '../support/records/instruments';

const listNonEmptyTables = async (reader: SqlReader) => {
  const tables = await reader.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return reader.query(
    tables
      .map(({ name }) => `SELECT '${name}' AS name FROM ${name}`)
      .join(' UNION '),
  );
};

it('leaves no row, tombstone or queued change in any table', async () => {
  const services = await createTestServices();
  await insertInstrument(services, {
    brandName: 'Fender',
    estimatedValueCents: 95_000,
  });

  await eraseDeviceData(services);

  expect(await listNonEmptyTables(services.database)).toEqual([]);
});

it('leaves no deleted text in the database file', async () => {
  const connection = new (await initSqlJs()).Database();
  const services = await createTestServices({
    database: createSqlJsDatabase(connection),
  });
  await insertInstrument(services, { notes: 'Serial L38214. '.repeat(600) });

  await eraseDeviceData(services);

  expect(Buffer.from(connection.export()).includes('L38214')).toBe(false);
});

it.each([
  ['photos', getPhotoDirectory],
  ['thumbnails', getThumbnailDirectory],
  ['temporary files', createTemporaryDirectory],
  [
    'the pickers’ copies',
    (fileStorage: { cacheDirectory: string }) => fileStorage.cacheDirectory,
  ],
])('deletes %s', async (_, getDirectory) => {
  const services = await createTestServices();
  const { fileStorage } = services;
  const directory = await getDirectory(fileStorage);
  await fileStorage.createDirectory(directory);
  await fileStorage.appendText(`${directory}/photo.jpg`, 'bytes');

  await eraseDeviceData(services);

  expect(await fileStorage.exists(`${directory}/photo.jpg`)).toBe(false);
});

it('clears the tokens', async () => {
  const services = await createTestServices();
  await services.tokenStorage.saveTokens({
    accessToken: 'access',
    refreshToken: 'refresh',
  });

  await eraseDeviceData(services);

  expect(await services.tokenStorage.loadTokens()).toBeNull();
});
