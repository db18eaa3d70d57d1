import { unzipSync, zipSync } from 'fflate';

import { mergeBackup } from '@/services/backup/mergeBackup';
import { getEnvelopes } from '@/services/database/envelopes';
import { queryIds } from '@/services/database/sql';
import { deleteShow } from '@/services/repositories/shows';
import { CancelledError } from '@/types/errors';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  createProgress,
  dumpDevice,
  editBackupJson,
  exportZip,
  importZip,
  listFilePaths,
  openZip,
} from '../../support/features/backups';
import {
  deleteInstrument,
  editInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { insertShow } from '../../support/records/shows';

const CHOICES = { restoresDeleted: false, currencyCode: 'USD' };

/** Both devices have the same Jaguar and Mustang. */
const createEqualDevices = async () => {
  const source = await createDeviceWithPhotos();
  const target = await createTestServices();
  await importZip(target, await exportZip(source));
  return { source, target };
};

const removePhotos = (zip: Uint8Array) =>
  zipSync({ 'data.json': unzipSync(zip)['data.json']! });

describe('the preview', () => {
  it('separates new, updated and unchanged records', async () => {
    const { source, target } = await createEqualDevices();
    await insertInstrument(source, { model: 'Firebird' });
    await editInstrument(source, 'jaguar', { year: 1965 });

    const { preview } = await openZip(target, await exportZip(source));

    expect(preview.outcomes).toMatchObject({
      new: { recordCount: 1, names: ['Firebird'] },
      updated: { recordCount: 1, names: ['Jaguar'] },
      unchanged: { countsByEntity: { instrument: 1, photo: 2 } },
    });
  });

  it('names what the import would delete', async () => {
    const { source, target } = await createEqualDevices();
    await deleteInstrument(source, 'jaguar');

    const { preview } = await openZip(target, await exportZip(source));

    expect(preview.outcomes.deleted.names).toEqual(['Jaguar']);
  });

  it('does not count the photos of an instrument that stays deleted', async () => {
    const source = await createDeviceWithPhotos();
    await deleteInstrument(source, 'jaguar');

    const { preview } = await openZip(
      await createTestServices(),
      await exportZip(source),
    );

    expect(preview.outcomes.new.countsByEntity).toEqual({
      instrument: 1,
      photo: 1,
    });
  });

  it('does not count the songs of a show that stays deleted', async () => {
    const source = await createTestServices();
    const showId = await insertShow(source, {}, [{}]);
    await source.recordStore.write(transaction =>
      deleteShow(transaction, showId),
    );

    const { preview } = await openZip(
      await createTestServices(),
      await exportZip(source),
    );

    expect(preview.outcomes.new.countsByEntity).toEqual({});
  });

  it('finds no change in a backup that was already imported', async () => {
    const { source, target } = await createEqualDevices();

    const { preview } = await openZip(target, await exportZip(source));

    expect(preview.hasChanges).toBe(false);
  });

  it('counts the photos that the backup lacks', async () => {
    const zip = removePhotos(await exportZip(await createDeviceWithPhotos()));

    const { preview } = await openZip(await createTestServices(), zip);

    expect(preview.missingPhotoCount).toBe(2);
  });
});

it('keeps the newer version from either side', async () => {
  const { source, target } = await createEqualDevices();
  await editInstrument(source, 'jaguar', { model: 'Jaguar in backup' });
  await editInstrument(target, 'mustang', { model: 'Mustang on device' });

  await importZip(target, await exportZip(source));

  expect(await listModels(target)).toEqual([
    'Jaguar in backup',
    'Mustang on device',
  ]);
});

it('applies a newer deletion', async () => {
  const { source, target } = await createEqualDevices();
  await deleteInstrument(source, 'jaguar');

  await importZip(target, await exportZip(source));

  expect(await listModels(target)).toEqual(['Mustang']);
});

it('leaves a record that was deleted since the backup deleted', async () => {
  const { source, target } = await createEqualDevices();
  await deleteInstrument(target, 'jaguar');

  await importZip(target, await exportZip(source));

  expect(await listModels(target)).toEqual(['Mustang']);
});

it('restores a record that was deleted since the backup as a new write', async () => {
  const { source, target } = await createEqualDevices();
  await deleteInstrument(target, 'jaguar');
  target.clock.setTime(new Date(1_900_000_000_000));

  await importZip(target, await exportZip(source), { restoresDeleted: true });

  const envelopes = await getEnvelopes(target.database, 'instrument', [
    'jaguar',
  ]);
  expect(envelopes.get('jaguar')).toMatchObject({
    updatedAt: 1_900_000_000_000,
    data: { model: 'Jaguar' },
  });
});

it('stores the file of an unchanged photo that the device lacks', async () => {
  const zip = await exportZip(await createDeviceWithPhotos());
  const target = await createTestServices();
  await importZip(target, removePhotos(zip));

  await importZip(target, zip);

  expect(await listFilePaths(target, '/documents')).toHaveLength(2);
});

it('queues the imported records and photos for sync', async () => {
  const { target } = await createEqualDevices();

  expect(
    await queryIds(target.database, 'SELECT id FROM sync_queue'),
  ).toHaveLength(4);
  expect(
    await target.database.query('SELECT upload_state FROM media_upload'),
  ).toEqual([{ upload_state: 'pending' }, { upload_state: 'pending' }]);
});

it('adopts a record that only the exporting app could not read', async () => {
  const zip = editBackupJson(
    await exportZip(await createDeviceWithPhotos()),
    json => json.unknownRecords.push(json.records.shift()!),
  );
  const target = await createTestServices();

  await importZip(target, zip);

  expect(await listModels(target)).toEqual(['Jaguar', 'Mustang']);
  expect(await target.database.query('SELECT id FROM unknown_record')).toEqual(
    [],
  );
});

it.each([0.1, 1])('changes nothing when cancelled at %p', async fraction => {
  const target = await createTestServices();
  const expected = await dumpDevice(target);
  const backup = await openZip(
    target,
    await exportZip(await createDeviceWithPhotos()),
  );

  await expect(
    mergeBackup(target, backup, CHOICES, createProgress(fraction)),
  ).rejects.toThrow(CancelledError);

  expect(await dumpDevice(target)).toEqual(expected);
});

it('changes nothing when storing a photo fails', async () => {
  const target = await createTestServices();
  const expected = await dumpDevice(target);
  const backup = await openZip(
    target,
    await exportZip(await createDeviceWithPhotos()),
  );
  jest
    .spyOn(target.fileStorage, 'moveFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(mergeBackup(target, backup, CHOICES, {})).rejects.toThrow(
    'ENOSPC',
  );

  expect(await dumpDevice(target)).toEqual(expected);
});
