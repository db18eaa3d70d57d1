import type { FileStorage, PhotoPicker } from '@/types/files';

import {
  createCanvasContext,
  readImage,
  writeCanvasAsJpeg,
} from './canvasImages';
import { chooseFiles } from './chooseFiles';

/**
 * Both sources open a file chooser, a crop takes the centered square, and opening the
 * system settings grants every permission.
 */
export const createBrowserPhotoPicker = (
  fileStorage: FileStorage,
  initialDeniedSources: string[],
): PhotoPicker => {
  const deniedSources = new Set(initialDeniedSources);

  return {
    pickPhotos: async (source, limit) => {
      if (deniedSources.has(source)) {
        return { status: 'denied' };
      }
      const files = await chooseFiles(fileStorage, {
        accept: 'image/*',
        limit: source === 'camera' ? 1 : limit,
      });
      return files.length === 0
        ? { status: 'cancelled' }
        : { status: 'picked', paths: files.map(file => file.path) };
    },
    cropPhoto: async path => {
      const image = await readImage(fileStorage, path);
      const size = Math.min(image.width, image.height);
      const context = createCanvasContext(size, size);
      context.drawImage(
        image,
        (size - image.width) / 2,
        (size - image.height) / 2,
      );
      return writeCanvasAsJpeg(fileStorage, context.canvas);
    },
    openSystemSettings: async () => deniedSources.clear(),
  };
};
