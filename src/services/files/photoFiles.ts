import type { FileStorage } from '@/types/files';
import type { PhotoDraft, PhotoSize } from '@/types/photos';
import type { PlatformServices } from '@/types/platform';
import { createId } from '@/utils/ids';

import { createTemporaryDirectory } from './temporaryFiles';

type ImageServices = Pick<PlatformServices, 'fileStorage' | 'imageResizer'>;

const FULL_SIZE = { maxEdgePixels: 2048, quality: 85 };
const THUMBNAIL_SIZE = { maxEdgePixels: 640, quality: 75 };

// Paths are derived, never stored, because iOS moves the app's directories on update.

export const getPhotoDirectory = (fileStorage: FileStorage): string =>
  `${fileStorage.documentDirectory}/photos`;

export const getThumbnailDirectory = (fileStorage: FileStorage): string =>
  `${fileStorage.cacheDirectory}/thumbnails`;

export const getPhotoFileName = (mediaKey: string): string => `${mediaKey}.jpg`;

export const getPhotoPath = (
  fileStorage: FileStorage,
  mediaKey: string,
): string => `${getPhotoDirectory(fileStorage)}/${getPhotoFileName(mediaKey)}`;

/** Converts a picked or cropped image to the stored format, in a temporary file. */
export const createPhotoDraft = async (
  { fileStorage, imageResizer }: ImageServices,
  sourcePath: string,
): Promise<PhotoDraft> => {
  const image = await imageResizer.resizeToJpeg(sourcePath, FULL_SIZE);
  const temporaryPath = `${await createTemporaryDirectory(fileStorage)}/photo.jpg`;
  await fileStorage.moveFile(image.path, temporaryPath);
  const mediaKey = await fileStorage.hashFile(temporaryPath);
  return { id: createId(), mediaKey, temporaryPath };
};

/**
 * Copies a file into the photo directory; the source stays for a retry after a failed save.
 * Call it in the transaction that lists `mediaKey`, or later: unlisted files get deleted.
 */
export const storePhotoFile = async (
  fileStorage: FileStorage,
  sourcePath: string,
  mediaKey: string,
): Promise<void> => {
  const photoPath = getPhotoPath(fileStorage, mediaKey);
  // An interrupted copy must not leave a truncated file under the final name.
  const partialPath = `${photoPath}.partial`;
  await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
  await fileStorage.copyFile(sourcePath, partialPath);
  await fileStorage.moveFile(partialPath, photoPath);
};

/** Creates a missing thumbnail. Returns null when the photo has not been downloaded. */
export const findPhotoFile = async (
  { fileStorage, imageResizer }: ImageServices,
  mediaKey: string,
  size: PhotoSize,
): Promise<string | null> => {
  const photoPath = getPhotoPath(fileStorage, mediaKey);
  if (!(await fileStorage.exists(photoPath))) {
    return null;
  }
  if (size === 'full') {
    return photoPath;
  }

  const thumbnailDirectory = getThumbnailDirectory(fileStorage);
  const thumbnailPath = `${thumbnailDirectory}/${getPhotoFileName(mediaKey)}`;
  if (!(await fileStorage.exists(thumbnailPath))) {
    const thumbnail = await imageResizer.resizeToJpeg(
      photoPath,
      THUMBNAIL_SIZE,
    );
    await fileStorage.createDirectory(thumbnailDirectory);
    await fileStorage.moveFile(thumbnail.path, thumbnailPath);
  }
  return thumbnailPath;
};
