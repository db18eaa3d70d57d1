import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/services/backup/exportBackup';
import { mergeBackup } from '@/services/backup/mergeBackup';
import { openBackup } from '@/services/backup/openBackup';
import type { BackupChoices } from '@/types/backup';
import type { ProgressOptions } from '@/types/files';
import { ENTITIES, type RecordEnvelope } from '@/types/records';

import type { TestServices } from '../app/createTestServices';
import { createServicesWithInstruments } from '../records/instruments';
import { insertJpegPhoto } from '../records/photos';

type BackupJson = Record<string, unknown> & {
  records: RecordEnvelope[];
  unknownRecords: RecordEnvelope[];
};

/** Aborts as soon as the reported progress reaches `abortFraction`. */
export const createProgress = (abortFraction = Infinity) => {
  const controller = new AbortController();
  const fractions: number[] = [];
  const onProgress = (fraction: number) => {
    fractions.push(fraction);
    if (fraction >= abortFraction) {
      controller.abort();
    }
  };
  return { signal: controller.signal, onProgress, fractions };
};

/** A device with a Jaguar and a Mustang, each with one photo. */
export const createDeviceWithPhotos = async () => {
  const device = await createServicesWithInstruments([
    { id: 'jaguar', model: 'Jaguar' },
    { id: 'mustang', model: 'Mustang' },
  ]);
  await insertJpegPhoto(device, 'jaguar', 16);
  await insertJpegPhoto(device, 'mustang', 32);
  return device;
};

export const exportZip = async (device: TestServices) => {
  await exportBackup(device, createProgress());
  return device.shareSheet.sharedFiles.at(-1)!.bytes;
};

export const openZip = async (
  device: TestServices,
  zip: Uint8Array,
  progress: ProgressOptions = createProgress(),
) => {
  device.documentPicker.enqueueDocument('backup.zip', zip);
  const document = await device.documentPicker.pickDocument();
  return openBackup(device, document!, progress);
};

export const importZip = async (
  device: TestServices,
  zip: Uint8Array,
  choices: Partial<BackupChoices> = {},
) => {
  const backup = await openZip(device, zip);
  const currencyCode = backup.preview.currency.resultCode!;
  await mergeBackup(
    device,
    backup,
    { restoresDeleted: false, currencyCode, ...choices },
    {},
  );
};

export const readBackupJson = (zip: Uint8Array): BackupJson =>
  JSON.parse(strFromU8(unzipSync(zip)['data.json']!));

export const replaceEntry = (zip: Uint8Array, path: string, text: string) =>
  zipSync({ ...unzipSync(zip), [path]: strToU8(text) });

export const editBackupJson = (
  zip: Uint8Array,
  editJson: (json: BackupJson) => unknown,
) => {
  const json = readBackupJson(zip);
  editJson(json);
  return replaceEntry(zip, 'data.json', JSON.stringify(json));
};

export const listFilePaths = async (
  device: TestServices,
  directory: string,
): Promise<string[]> => {
  const entries = await device.fileStorage.listDirectory(directory);
  const subtrees = await Promise.all(
    entries.map(({ path, isDirectory }) =>
      isDirectory ? listFilePaths(device, path) : [path],
    ),
  );
  return subtrees.flat().sort();
};

/** Returns every stored record, tombstones included, and the bytes of every photo. */
export const dumpDevice = async (device: TestServices) => {
  const tables = await Promise.all([
    ...ENTITIES.map(table =>
      device.database.query(`SELECT * FROM ${table} ORDER BY id`),
    ),
    device.database.query('SELECT * FROM unknown_record ORDER BY id, entity'),
  ]);
  const photoPaths = await listFilePaths(device, '/documents');
  const photos = await Promise.all(
    photoPaths.map(device.fileStorage.readBytes),
  );
  return { tables, photoPaths, photos };
};
