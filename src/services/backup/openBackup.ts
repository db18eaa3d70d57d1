import { BackupError, type OpenedBackup } from '@/types/backup';
import { CorruptArchiveError } from '@/types/errors';
import type { PickedDocument, ProgressOptions } from '@/types/files';

import type { AppServices } from '../appServices';
import { reportProgress, scaleProgress } from '../chunkedWork';
import { createTemporaryDirectory } from '../files/temporaryFiles';

import { extractBackup } from './extractBackup';
import { previewBackup } from './previewBackup';

/**
 * Validates and previews `document`, then deletes it. The caller deletes the result's `directory`.
 * A rejection, which is a `BackupError` for a faulty backup, leaves no files.
 */
export const openBackup = async (
  services: AppServices,
  document: PickedDocument,
  progress: ProgressOptions,
): Promise<OpenedBackup> => {
  const { fileStorage } = services;
  const directory = await createTemporaryDirectory(fileStorage);
  try {
    const backup = await extractBackup(
      services,
      document,
      directory,
      scaleProgress(progress, 0, 0.85),
    );
    const preview = await previewBackup(
      services,
      backup,
      scaleProgress(progress, 0.85, 1),
    );
    await reportProgress(progress, 1);
    return { ...backup, fileName: document.name, preview };
  } catch (error) {
    await fileStorage.deletePath(directory);
    throw error instanceof CorruptArchiveError
      ? new BackupError('corrupt_archive')
      : error;
  } finally {
    await fileStorage.deletePath(document.path);
  }
};
