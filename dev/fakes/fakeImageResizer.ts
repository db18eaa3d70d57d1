import type { FileStorage, ImageResizer } from '@/types/files';

import { writeTemporaryFile } from './writeTemporaryFile';

const SOURCE_WIDTH = 4000;
const SOURCE_HEIGHT = 3000;
const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];
const JPEG_END = [0xff, 0xd9];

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
    const bytes = new Uint8Array([...JPEG_START, ...content, ...JPEG_END]);
    const path = await writeTemporaryFile(fileStorage, 'resized.jpg', bytes);
    return { path, width, height };
  },
});
