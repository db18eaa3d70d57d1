import type { FileStorage } from '@/types/files';
import { createId } from '@/utils/ids';

const getTemporaryRoot = (fileStorage: FileStorage): string =>
  `${fileStorage.cacheDirectory}/temporary`;

/** Returns a new empty directory in the cache. The next launch deletes it at the latest. */
export const createTemporaryDirectory = async (
  fileStorage: FileStorage,
): Promise<string> => {
  const path = `${getTemporaryRoot(fileStorage)}/${createId()}`;
  await fileStorage.createDirectory(path);
  return path;
};

export const deleteTemporaryFiles = (fileStorage: FileStorage): Promise<void> =>
  fileStorage.deletePath(getTemporaryRoot(fileStorage));
