import type { FileStorage, ImageResizer } from '@/types/files';

import { writeTemporaryFile } from './writeTemporaryFile';

const SOURCE_WIDTH = 4000;
const SOURCE_HEIGHT = 3000;
const JPEG_END = [0xff, 0xd9];

const toUint16 = (value: number) => [value >> 8, value & 0xff];

/** The start marker and an 8-bit grayscale frame header, which is all that a PDF writer reads. */
const createJpegHeader = (width: number, height: number) => [
  ...[0xff, 0xd8, 0xff, 0xc0, 0, 11, 8],
  ...toUint16(height),
  ...toUint16(width),
  ...[1, 1, 0x11, 0],
];

/**
 * Treats every source as 4000 x 3000. The output is the source's hash and the new width
 * between JPEG markers, so equal inputs give equal outputs.
 */
export const createFakeImageResizer = (
  fileStorage: FileStorage,
): ImageResizer => ({
  resizeToJpeg: async (sourcePath, { maxEdgePixels }) => {
    const width = Math.min(SOURCE_WIDTH, maxEdgePixels);
    const height = Math.round((width * SOURCE_HEIGHT) / SOURCE_WIDTH);
    const sourceHash = await fileStorage.hashFile(sourcePath);
    const content = new TextEncoder().encode(`${sourceHash} ${width}`);
    const bytes = new Uint8Array([
      ...createJpegHeader(width, height),
      ...content,
      ...JPEG_END,
    ]);
    const path = await writeTemporaryFile(fileStorage, 'resized.jpg', bytes);
    return { path, width, height };
  },
});
