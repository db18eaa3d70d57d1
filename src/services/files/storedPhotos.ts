import type { FileStorage } from '@/types/files';

import { getPhotoDirectory, getPhotoFileName } from './photoFiles';

/** Lists the photo directory once, and returns a test for whether a photo's file is in it. */
export const loadStoredPhotoCheck = async (
  fileStorage: FileStorage,
): Promise<(mediaKey: string) => boolean> => {
  const files = await fileStorage.listDirectory(getPhotoDirectory(fileStorage));
  const fileNames = new Set(files.map(file => file.name));
  return mediaKey => fileNames.has(getPhotoFileName(mediaKey));
};
