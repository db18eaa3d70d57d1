import { unzipSync } from 'fflate';

import { exportBackup, getExportSummary } from '@/services/backup/exportBackup';
import { CancelledError } from '@/types/errors';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  createProgress,
  exportZip,
  listFilePaths,
  readBackupJson,
} from '../../support/features/backups';
import {
  deleteInstrument,
  insertInstrument,
  insertInstruments,
} from '../../support/records/instruments';

it('shares a dated zip of data.json and the photos', async () => {
  const device = await createDeviceWithPhotos();

  const zip = await exportZip(device);

  expect(device.shareSheet.sharedFiles[0]).toMatchObject({
    name: 'tonecase-backup-2027-01-15.zip',
    mimeType: 'application/zip',
  });
  expect(Object.keys(unzipSync(zip))).toEqual([
    'data.json',
    'photos/',
    expect.stringMatching(/^photos\/[0-9a-f]{64}\.jpg$/),
    expect.stringMatching(/^photos\/[0-9a-f]{64}\.jpg$/),
  ]);
});

it('writes the version and currency of an empty device', async () => {
  const zip = await exportZip(await createTestServices());

  expect(readBackupJson(zip)).toMatchObject({
    schemaVersion: 2,
    currency: 'USD',
    records: [],
    unknownRecords: [],
  });
});

it('writes each record of a table that spans several pages once', async () => {
  const device = await createTestServices();
  await insertInstruments(device, Array(2001).fill({}));

  const { records } = readBackupJson(await exportZip(device));

  expect(records).toHaveLength(2001);
  expect(new Set(records.map(record => record.id)).size).toBe(2001);
});

it('leaves out a write that starts between two pages', async () => {
  const device = await createTestServices();
  await insertInstrument(device, { brandName: 'Fender' });
  let write: Promise<string> | undefined;

  await exportBackup(device, {
    ...createProgress(),
    onProgress: () => {
      write ??= insertInstrument(device, { brandName: 'Gibson' });
    },
  });
  await write;

  const { records } = readBackupJson(device.shareSheet.sharedFiles[0]!.bytes);
  expect(records.map(record => record.entity)).toEqual(['brand', 'instrument']);
});

it('never reads a photo into memory', async () => {
  const device = await createDeviceWithPhotos();
  const readBytes = jest.fn();

  await exportZip({
    ...device,
    fileStorage: { ...device.fileStorage, readBytes },
  });

  expect(readBytes).not.toHaveBeenCalled();
});

it('counts the photos that have not been downloaded', async () => {
  const device = await createDeviceWithPhotos();
  const [photoPath] = await listFilePaths(device, '/documents');
  await device.fileStorage.deletePath(photoPath!);

  const summary = await getExportSummary(device.database, device.fileStorage);

  expect(summary).toEqual({
    itemCount: 2,
    photoCount: 1,
    missingPhotoCount: 1,
  });
});

it('does not count a deleted instrument or its photos', async () => {
  const device = await createDeviceWithPhotos();
  await deleteInstrument(device, 'jaguar');

  const summary = await getExportSummary(device.database, device.fileStorage);

  expect(summary).toEqual({
    itemCount: 1,
    photoCount: 1,
    missingPhotoCount: 0,
  });
});

it.each([0.1, 0.5, 1])(
  'shares and leaves nothing when cancelled at %p',
  async fraction => {
    const device = await createDeviceWithPhotos();

    await expect(
      exportBackup(device, createProgress(fraction)),
    ).rejects.toThrow(CancelledError);

    expect(device.shareSheet.sharedFiles).toEqual([]);
    expect(await listFilePaths(device, '/cache/temporary')).toEqual([]);
  },
);
