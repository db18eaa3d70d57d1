import { BackupError, type ExtractedBackup } from '@/types/backup';
import type {
  FileStorage,
  PickedDocument,
  ProgressOptions,
  ZipArchiver,
} from '@/types/files';
import type { PlatformServices } from '@/types/platform';
import { removeDuplicates } from '@/utils/collections';

import {
  forEachFile,
  reportProgress,
  scaleProgress,
  type Progress,
} from '../chunkedWork';
import { getPhotoFileName } from '../files/photoFiles';

import { isDataPath, splitPath, validateEntries } from './archiveEntries';
import { parseBackupData } from './parseBackupData';

/** A workbook is a zip too, so a file with another extension must contain data.json. */
export const isBackupDocument = async (
  zipArchiver: ZipArchiver,
  { name, path }: PickedDocument,
): Promise<boolean> => {
  if (/\.zip$/i.test(name)) {
    return true;
  }
  const entries = await zipArchiver.listEntries(path).catch(() => []);
  return entries.some(entry => isDataPath(entry.path));
};

const listFilePaths = async (
  fileStorage: FileStorage,
  directory: string,
): Promise<string[]> => {
  const children = await fileStorage.listDirectory(directory);
  const subtrees = await Promise.all(
    children.map(({ path, isDirectory }) =>
      isDirectory ? listFilePaths(fileStorage, path) : [path],
    ),
  );
  return subtrees.flat();
};

/** Finds photos by file name, so their directory is irrelevant. An absent photo is no error. */
const verifyPhotos = async (
  fileStorage: FileStorage,
  filePaths: string[],
  mediaKeys: string[],
  progress: Progress,
): Promise<Map<string, string>> => {
  const pathsByName = new Map(
    filePaths.map(path => [splitPath(path).at(-1), path]),
  );
  const photoPaths = new Map<string, string>();
  const verifyPhoto = async (mediaKey: string) => {
    const path = pathsByName.get(getPhotoFileName(mediaKey));
    if (path === undefined) {
      return;
    }
    if ((await fileStorage.hashFile(path)) !== mediaKey) {
      throw new BackupError('damaged_photo', mediaKey.slice(0, 8));
    }
    photoPaths.set(mediaKey, path);
  };
  await forEachFile(removeDuplicates(mediaKeys), verifyPhoto, progress);
  return photoPaths;
};

/** Checks the entry list, extracts `document` into `directory`, and validates its content. */
export const extractBackup = async (
  { fileStorage, zipArchiver }: PlatformServices,
  document: PickedDocument,
  directory: string,
  progress: ProgressOptions,
): Promise<ExtractedBackup> => {
  const entries = await zipArchiver.listEntries(document.path);
  validateEntries(entries, document.sizeBytes);
  await reportProgress(progress, 0.05);
  await zipArchiver.extractArchive(
    document.path,
    directory,
    scaleProgress(progress, 0.05, 0.4),
  );

  const filePaths = await listFilePaths(fileStorage, directory);
  const dataPath = filePaths.find(isDataPath);
  // Extraction skips an entry that is a symbolic link.
  if (dataPath === undefined) {
    throw new BackupError('missing_data');
  }
  const text = await fileStorage.readText(dataPath);
  await reportProgress(progress, 0.45);
  const data = await parseBackupData(text, scaleProgress(progress, 0.45, 0.7));
  const photoPaths = await verifyPhotos(
    fileStorage,
    filePaths,
    [...data.records, ...data.unknownRecords].flatMap(
      record => record.mediaKeys,
    ),
    scaleProgress(progress, 0.7, 1),
  );
  return { ...data, directory, photoPaths };
};
