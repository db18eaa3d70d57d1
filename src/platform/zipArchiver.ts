import {
  BEST_SPEED,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { CancelledError, CorruptArchiveError } from '@/types/errors';
import type { ProgressOptions, ZipArchiver } from '@/types/files';

import { fileStorage } from './fileStorage';
import { hasErrorCode } from './nativeError';

const mapZipError = (error: unknown, archivePath: string): unknown => {
  if (hasErrorCode(error, ErrorCodes.CANCELLED)) {
    return new CancelledError();
  }
  if (
    hasErrorCode(error, ErrorCodes.CORRUPT_ARCHIVE) ||
    hasErrorCode(error, ErrorCodes.UNSAFE_PATH)
  ) {
    return new CorruptArchiveError(archivePath);
  }
  return error;
};

const runWithProgress = async (
  archivePath: string,
  onProgress: ProgressOptions['onProgress'],
  operation: () => Promise<unknown>,
): Promise<void> => {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } catch (error) {
    throw mapZipError(error, archivePath);
  } finally {
    subscription.remove();
  }
};

export const zipArchiver: ZipArchiver = {
  createArchive: async (
    sourceDirectory,
    archivePath,
    { onProgress, signal },
  ) => {
    // Android would add the entries to an existing archive.
    await fileStorage.deletePath(archivePath);
    await runWithProgress(archivePath, onProgress, () =>
      // Most of an archive is JPEG data, which a higher level does not shrink.
      zip(sourceDirectory, archivePath, {
        compressionLevel: BEST_SPEED,
        signal,
      }),
    );
  },
  listEntries: async archivePath => {
    try {
      const entries = await listContents(archivePath);
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        uncompressedSizeBytes: size,
        isDirectory,
        isEncrypted,
      }));
    } catch (error) {
      // Android reports a missing central directory with the generic UNZIP code.
      throw hasErrorCode(error, ErrorCodes.UNZIP)
        ? new CorruptArchiveError(archivePath)
        : mapZipError(error, archivePath);
    }
  },
  extractArchive: (archivePath, targetDirectory, { onProgress, signal }) =>
    runWithProgress(archivePath, onProgress, () =>
      unzip(archivePath, targetDirectory, { signal }),
    ),
};
