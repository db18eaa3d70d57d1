import { strToU8, unzipSync, zipSync } from 'fflate';

import { isBackupDocument } from '@/services/backup/extractBackup';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  dumpDevice,
  exportZip,
  importZip,
  readBackupJson,
  replaceEntry,
} from '../../support/features/backups';

const METADATA = strToU8('Finder metadata');

const renameEntries = (zip: Uint8Array, getPath: (path: string) => string) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip))
      .filter(([path]) => !path.endsWith('/'))
      .map(([path, bytes]) => [getPath(path), bytes]),
  );

const rezipLikeFinder = (zip: Uint8Array) => {
  const files = renameEntries(zip, path => `My backup/${path}`);
  const resourceForks = Object.keys(files).map(path => [
    `__MACOSX/${path.replace(/[^/]+$/, '._$&')}`,
    METADATA,
  ]);
  return zipSync({
    'My backup/': new Uint8Array(),
    'My backup/.DS_Store': METADATA,
    'My backup/photos/.DS_Store': METADATA,
    ...files,
    ...Object.fromEntries(resourceForks),
  });
};

const rezipLikeExplorer = (zip: Uint8Array) =>
  zipSync({
    ...renameEntries(zip, path => `backup (1)/backup/${path}`),
    'backup (1)/backup/photos/Thumbs.db': METADATA,
  });

const rezipWithBackslashes = (zip: Uint8Array) =>
  zipSync(renameEntries(zip, path => `backup/${path}`.replaceAll('/', '\\')));

const saveFromTextEditor = (zip: Uint8Array) =>
  replaceEntry(
    zip,
    'data.json',
    `\uFEFF${JSON.stringify(readBackupJson(zip), null, 2)}\r\n`,
  );

it.each([
  ['zipped again by Finder', rezipLikeFinder],
  ['zipped again by Explorer', rezipLikeExplorer],
  ['zipped with backslashes', rezipWithBackslashes],
  ['indented and saved with a byte order mark', saveFromTextEditor],
])('restores a backup that was %s', async (_, rewriteZip) => {
  const source = await createDeviceWithPhotos();
  const target = await createTestServices();

  await importZip(target, rewriteZip(await exportZip(source)));

  expect(await dumpDevice(target)).toEqual(await dumpDevice(source));
});

it.each([
  ['BACKUP.ZIP', strToU8('cut short'), true],
  ['backup', zipSync({ 'data.json': METADATA }), true],
  ['gear.xlsx', zipSync({ 'xl/workbook.xml': METADATA }), false],
  ['gear.csv', strToU8('Model\nJaguar'), false],
])('decides whether %s is a backup', async (name, bytes, expected) => {
  const { documentPicker, zipArchiver } = await createTestServices();
  documentPicker.enqueueDocument(name, bytes);
  const document = await documentPicker.pickDocument();

  expect(await isBackupDocument(zipArchiver, document!)).toBe(expected);
});
