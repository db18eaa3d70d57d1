import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '@/types/files';

import { fileStorage } from './fileStorage';
import { getFileUri } from './fileUri';

const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  resizeToJpeg: async (sourcePath, { maxEdgePixels, quality }) => {
    const { path, width, height } = await NativeImageResizer.createResizedImage(
      // The library applies the EXIF orientation only when it receives a URI.
      getFileUri(sourcePath),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      fileStorage.cacheDirectory,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height };
  },
};
