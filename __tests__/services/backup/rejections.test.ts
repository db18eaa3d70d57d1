import { strToU8, unzipSync, zipSync } from 'fflate';

import { validateEntries } from '@/services/backup/archiveEntries';
import { CancelledError } from '@/types/errors';
import type { ZipEntry } from '@/types/files';
import { describeImportError } from '@/utils/backup/backupMessages';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  createProgress,
  editBackupJson,
  exportZip,
  listFilePaths,
  openZip,
  replaceEntry,
} from '../../support/features/backups';

const MEGABYTE = 1024 * 1024;

// Its records are two instruments, then two photos.
let zip: Uint8Array;

beforeAll(async () => {
  zip = await exportZip(await createDeviceWithPhotos());
});

const editRecord = (index: number, changes: object) =>
  editBackupJson(zip, ({ records }) => Object.assign(records[index]!, changes));

const editRecordData = (index: number, changes: object) =>
  editBackupJson(zip, ({ records }) =>
    Object.assign(records[index]!.data, changes),
  );

it.each([
  ['a file that is not a zip', () => strToU8('Jaguar'), /isn’t a zip/],
  ['an empty file', () => new Uint8Array(), /isn’t a zip/],
  ['a truncated zip', () => zip.slice(0, -40), /cut short/],
  [
    'a zip without data.json',
    () => zipSync({ 'notes.txt': strToU8('') }),
    /has no data.json/,
  ],
  [
    'two backups in one zip',
    () => replaceEntry(zip, 'old/data.json', '{}'),
    /more than one data.json/,
  ],
  [
    'truncated JSON',
    () => replaceEntry(zip, 'data.json', '{"records":['),
    /data.json in this zip is damaged/,
  ],
  [
    'the JSON of another app',
    () => replaceEntry(zip, 'data.json', '[]'),
    /wasn’t made by Tonecase/,
  ],
  [
    'a newer schemaVersion',
    () => replaceEntry(zip, 'data.json', '{"schemaVersion":3}'),
    /from a newer Tonecase/,
  ],
  [
    'a negative price',
    () => editRecordData(1, { purchasePriceCents: -1 }),
    /^Record 2 .* invalid value/,
  ],
  [
    'a record without an id',
    () => editRecord(1, { id: undefined }),
    /^Record 2 .* invalid value/,
  ],
  [
    'a misspelled entity',
    () => editRecord(0, { entity: 'instrumnet' }),
    /^Record 1 .* invalid value/,
  ],
  [
    'a tombstone with data',
    () => editRecord(0, { deleted: true }),
    /^Record 1 .* invalid value/,
  ],
  [
    'a photo that does not list its file',
    () => editRecord(2, { mediaKeys: [] }),
    /^Record 3 .* invalid value/,
  ],
  [
    'a duplicate id',
    () => editRecord(1, { id: 'jaguar' }),
    /^Record 2 .* same id/,
  ],
  [
    'an updatedAt in the year 10000',
    () => editRecord(3, { updatedAt: Date.UTC(10_000, 0) }),
    /^Record 4 .* invalid value/,
  ],
  [
    'a valuation time that is no date',
    () => editRecordData(0, { estimatedValueUpdatedAt: 9e15 }),
    /^Record 1 .* invalid value/,
  ],
  [
    'a photo with the wrong hash',
    () => replaceEntry(zip, Object.keys(unzipSync(zip)).at(-1)!, 'edited'),
    /photo .* is damaged/,
  ],
])(
  'rejects %s, names the cause and leaves no files',
  async (_, createZip, expectedMessage) => {
    const device = await createTestServices();

    const message = await openZip(device, createZip()).catch(
      describeImportError,
    );

    expect(message).toMatch(expectedMessage);
    expect(await listFilePaths(device, '')).toEqual([]);
  },
);

it.each([
  '../notes.txt',
  'photos/../../notes.txt',
  '..\\notes.txt',
  '/notes.txt',
  'C:\\notes.txt',
])('rejects the path %s before extracting', async path => {
  const device = await createTestServices();
  const extractArchive = jest.spyOn(device.zipArchiver, 'extractArchive');

  await expect(
    openZip(device, replaceEntry(zip, path, '')),
  ).rejects.toMatchObject({ code: 'unsafe_path' });

  expect(extractArchive).not.toHaveBeenCalled();
});

it.each([0.1, 0.5, 0.8, 1])(
  'leaves no files when cancelled at %p',
  async fraction => {
    const device = await createTestServices();

    await expect(
      openZip(device, zip, createProgress(fraction)),
    ).rejects.toThrow(CancelledError);

    expect(await listFilePaths(device, '')).toEqual([]);
  },
);

describe('the entry list', () => {
  const createEntry = (path: string, megabytes = 0): ZipEntry => ({
    path,
    uncompressedSizeBytes: megabytes * MEGABYTE,
    isDirectory: false,
    isEncrypted: false,
  });
  const dataEntry = createEntry('data.json');

  it('is rejected when an entry is encrypted', () => {
    expect(() =>
      validateEntries([{ ...dataEntry, isEncrypted: true }]),
    ).toThrow('encrypted');
  });

  it('is rejected past 250,000 entries', () => {
    expect(() => validateEntries(Array(250_001).fill(dataEntry))).toThrow(
      'too_many_entries',
    );
  });

  it('is rejected when data.json exceeds 128 MB', () => {
    expect(() => validateEntries([createEntry('data.json', 129)])).toThrow(
      'data_too_large',
    );
  });

  it('is rejected when the total exceeds 32 GB', () => {
    const entries = [dataEntry, createEntry('photos/a.jpg', 32 * 1024 + 1)];

    expect(() => validateEntries(entries)).toThrow('archive_too_large');
  });

  it('is rejected when 1 MB would expand to 1 GB', () => {
    const entries = [dataEntry, createEntry('photos/a.jpg', 1024)];

    expect(() => validateEntries(entries, MEGABYTE)).toThrow(
      'archive_too_large',
    );
  });
});
