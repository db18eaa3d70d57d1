import type { FileStorage, ImageResizer } from '@/types/files';

import {
  createCanvasContext,
  readImage,
  writeCanvasAsJpeg,
} from './canvasImages';

export const createBrowserImageResizer = (
  fileStorage: FileStorage,
): ImageResizer => ({
  resizeToJpeg: async (sourcePath, { maxEdgePixels, quality }) => {
    const image = await readImage(fileStorage, sourcePath);
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(image.width, image.height),
    );
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    const context = createCanvasContext(width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const path = await writeCanvasAsJpeg(fileStorage, context.canvas, quality);
    return { path, width, height };
  },
});
