import type { FileStorage, PickedDocument } from '@/types/files';
import type { PlatformServices } from '@/types/platform';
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

/** Moves the picker's copy into a temporary directory. Returns null when cancelled. */
export const pickTemporaryDocument = async ({
  documentPicker,
  fileStorage,
}: PlatformServices): Promise<PickedDocument | null> => {
  const document = await documentPicker.pickDocument();
  if (document === null) {
    return null;
  }
  const path = `${await createTemporaryDirectory(fileStorage)}/document`;
  await fileStorage.moveFile(document.path, path);
  return { ...document, path };
};

export const deleteTemporaryFiles = (fileStorage: FileStorage): Promise<void> =>
  fileStorage.deletePath(getTemporaryRoot(fileStorage));
