import { BackupError } from '@/types/backup';
import type { ZipEntry } from '@/types/files';

import {
  DATA_FILE_NAME,
  MAX_COMPRESSION_RATIO,
  MAX_DATA_BYTES,
  MAX_ENTRY_COUNT,
  MAX_TOTAL_BYTES,
} from './backupFormat';

const ABSOLUTE_PATH = /^([/\\]|[a-z]:)/i;
const FINDER_METADATA_DIRECTORY = '__MACOSX';

/** Some Windows tools separate an entry's path with backslashes. */
export const splitPath = (path: string): string[] => path.split(/[/\\]/);

export const isDataPath = (path: string): boolean => {
  const segments = splitPath(path);
  return (
    segments.at(-1) === DATA_FILE_NAME &&
    !segments.includes(FINDER_METADATA_DIRECTORY)
  );
};

const isUnsafePath = (path: string): boolean =>
  ABSOLUTE_PATH.test(path) || splitPath(path).includes('..');

/** Throws `BackupError` unless `entries` are one backup that is safe to extract. */
export const validateEntries = (
  entries: ZipEntry[],
  archiveSizeBytes = Infinity,
): void => {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new BackupError('too_many_entries');
  }
  if (entries.some(entry => isUnsafePath(entry.path))) {
    throw new BackupError('unsafe_path');
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new BackupError('encrypted');
  }

  const [dataEntry, secondDataEntry] = entries.filter(
    entry => !entry.isDirectory && isDataPath(entry.path),
  );
  if (dataEntry === undefined) {
    throw new BackupError('missing_data');
  }
  if (secondDataEntry !== undefined) {
    throw new BackupError('multiple_backups');
  }
  if (dataEntry.uncompressedSizeBytes > MAX_DATA_BYTES) {
    throw new BackupError('data_too_large');
  }

  const totalBytes = entries.reduce(
    (sum, entry) => sum + entry.uncompressedSizeBytes,
    0,
  );
  const plausibleBytes =
    MAX_DATA_BYTES + archiveSizeBytes * MAX_COMPRESSION_RATIO;
  if (totalBytes > Math.min(MAX_TOTAL_BYTES, plausibleBytes)) {
    throw new BackupError('archive_too_large');
  }
};
