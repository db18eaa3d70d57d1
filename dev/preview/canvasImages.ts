import type { FileStorage } from '@/types/files';

import { writeTemporaryFile } from '../fakes/writeTemporaryFile';

import { createBlob } from './blobs';

/** Decoding applies the EXIF orientation. */
export const readImage = async (
  fileStorage: FileStorage,
  path: string,
): Promise<ImageBitmap> =>
  createImageBitmap(createBlob(await fileStorage.readBytes(path)));

export const createCanvasContext = (
  width: number,
  height: number,
): CanvasRenderingContext2D => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {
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
  canvas: HTMLCanvasElement,
  quality = 90,
): Promise<string> => {
  // `toBlob` encodes only in idle time, which takes seconds on a busy page.
  const response = await fetch(canvas.toDataURL('image/jpeg', quality / 100));
  return writeTemporaryFile(
    fileStorage,
    'image.jpg',
    new Uint8Array(await response.arrayBuffer()),
  );
};
