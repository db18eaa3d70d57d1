import type { ExportSummary } from '@/types/backup';
import type { FileStorage, ProgressOptions, ShareOutcome } from '@/types/files';
import type { SqlReader } from '@/types/sql';
import { toCalendarDate } from '@/utils/dates';

import type { AppServices } from '../appServices';
import { forEachFile, reportProgress, scaleProgress } from '../chunkedWork';
import { queryIds, queryRow } from '../database/sql';
import { getPhotoFileName, getPhotoPath } from '../files/photoFiles';
import { shareNewFile } from '../files/shareNewFile';
import { loadStoredPhotoCheck } from '../files/storedPhotos';
import { createTemporaryDirectory } from '../files/temporaryFiles';
import { VISIBLE_PHOTOS } from '../repositories/photos';

import { validateEntries } from './archiveEntries';
import { DATA_FILE_NAME, PHOTO_DIRECTORY_NAME } from './backupFormat';
import { writeDataFile } from './writeDataFile';

export const getExportSummary = async (
  reader: SqlReader,
  fileStorage: FileStorage,
): Promise<ExportSummary> => {
  const { itemCount } = await queryRow<{ itemCount: number }>(
    reader,
    "SELECT count(*) AS itemCount FROM instrument WHERE status IN ('owned', 'sold')",
  );
  const mediaKeys = await queryIds(
    reader,
    `SELECT media_key AS id FROM ${VISIBLE_PHOTOS}`,
  );
  const isStored = await loadStoredPhotoCheck(fileStorage);
  const photoCount = mediaKeys.filter(isStored).length;
  return {
    itemCount,
    photoCount,
    missingPhotoCount: mediaKeys.length - photoCount,
  };
};

const stageFiles = async (
  services: AppServices,
  directory: string,
  progress: ProgressOptions,
): Promise<void> => {
  const { database, fileStorage } = services;
  // The transaction keeps edits and pulls from changing records between pages.
  const mediaKeys = await database.transaction(reader =>
    writeDataFile(
      services,
      reader,
      `${directory}/${DATA_FILE_NAME}`,
      scaleProgress(progress, 0, 0.3),
    ),
  );

  const photoDirectory = `${directory}/${PHOTO_DIRECTORY_NAME}`;
  await fileStorage.createDirectory(photoDirectory);
  await forEachFile(
    mediaKeys.filter(await loadStoredPhotoCheck(fileStorage)),
    mediaKey =>
      fileStorage.copyFile(
        getPhotoPath(fileStorage, mediaKey),
        `${photoDirectory}/${getPhotoFileName(mediaKey)}`,
      ),
    scaleProgress(progress, 0.3, 0.5),
  );
};

const writeArchive = async (
  services: AppServices,
  archivePath: string,
  progress: ProgressOptions,
): Promise<void> => {
  const { fileStorage, zipArchiver } = services;
  const directory = await createTemporaryDirectory(fileStorage);
  try {
    await stageFiles(services, directory, progress);
    await zipArchiver.createArchive(
      directory,
      archivePath,
      scaleProgress(progress, 0.5, 0.9),
    );
    // Deleting thousands of copies in one call would stall the progress bar.
    await forEachFile(
      await fileStorage.listDirectory(`${directory}/${PHOTO_DIRECTORY_NAME}`),
      photo => fileStorage.deletePath(photo.path),
      scaleProgress(progress, 0.9, 1),
    );
  } finally {
    await fileStorage.deletePath(directory);
  }
  // A backup past the import limits must fail now, while the data still exists.
  validateEntries(await zipArchiver.listEntries(archivePath));
  await reportProgress(progress, 1);
};

/** Writes every record and downloaded photo to a zip, and opens the share sheet. */
export const exportBackup = (
  services: AppServices,
  progress: ProgressOptions,
): Promise<ShareOutcome> =>
  shareNewFile(services, {
    fileName: `tonecase-backup-${toCalendarDate(services.clock.now())}.zip`,
    mimeType: 'application/zip',
    writeFile: path => writeArchive(services, path, progress),
  });
