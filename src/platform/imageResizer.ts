import { Images } from 'react-native-nitro-image';
import { v4 as createUuid } from 'uuid';

import type { ImageResizer } from '@/types/files';

import { fileStorage } from './fileStorage';

/** The iOS implementation. react-native.config.js explains why Android has its own. */
export const imageResizer: ImageResizer = {
  resizeToJpeg: async (path, { maxEdgePixels, quality }) => {
    const source = await Images.loadFromFileAsync(path);
    const scale = Math.min(
      1,
      maxEdgePixels / Math.max(source.width, source.height),
    );
    const width = Math.max(1, Math.round(source.width * scale));
    const height = Math.max(1, Math.round(source.height * scale));
    const outputPath = `${fileStorage.cacheDirectory}/${createUuid()}.jpg`;

    // Resizing redraws the pixels upright, so it also runs at scale 1.
    const resized = await source
      .resizeAsync(width, height)
      .finally(() => source.dispose());
    await resized
      .saveToFileAsync(outputPath, 'jpg', quality)
      .finally(() => resized.dispose());
    return { path: outputPath, width, height };
  },
};
