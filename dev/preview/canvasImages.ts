import type { FileStorage } from '@/types/files';

import { writeTemporaryFile } from '../fakes/writeTemporaryFile';

import { createBlob, readBlobBytes } from './blobs';

/** Decoding applies the EXIF orientation. */
export const readImage = async (
  fileStorage: FileStorage,
  path: string,
): Promise<ImageBitmap> =>
  createImageBitmap(createBlob(await fileStorage.readBytes(path)));

export const createCanvasContext = (
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D => {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new Error(
      `No 2D context is available for ${width} x ${height} pixels`,
    );
  }
  return context;
};

/** Returns the path of a temporary JPEG. `quality` is from 0 to 100. */
export const writeCanvasAsJpeg = async (
  fileStorage: FileStorage,
  canvas: OffscreenCanvas,
  quality = 90,
): Promise<string> => {
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: quality / 100,
  });
  return writeTemporaryFile(
    fileStorage,
    'image.jpg',
    await readBlobBytes(blob),
  );
};
