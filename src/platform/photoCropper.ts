import { Image, Platform } from 'react-native';

import ImageCropPicker from 'react-native-image-crop-picker';

import { darkColors } from '@/theme/colors';
import { PermissionDeniedError } from '@/types/errors';

import { fileStorage } from './fileStorage';
import { getFilePath, getFileUri } from './fileUri';
import { imageResizer } from './imageResizer';
import { hasErrorCode } from './nativeError';

// The cropper is dark in both themes.
const cropperOptions = {
  mediaType: 'photo',
  freeStyleCropEnabled: true,
  compressImageQuality: 1,
  cropperToolbarTitle: 'Crop photo',
  cropperChooseText: 'Done',
  cropperChooseColor: darkColors.accent,
  cropperCancelColor: darkColors.text,
  cropperActiveWidgetColor: darkColors.accent,
  cropperToolbarColor: darkColors.background,
  cropperToolbarWidgetColor: darkColors.text,
  cropperStatusBarLight: false,
} as const;

/** Omits width and height, to which Android would resize the selection. */
const cropOnAndroid = async (uri: string): Promise<string> => {
  const output = await ImageCropPicker.openCropper({
    ...cropperOptions,
    path: uri,
  });
  return getFilePath(output.path);
};

/**
 * iOS scales the selection up or down to fit width and height, which default to 200.
 * This passes the photo's size, then scales the output back to the selection's size.
 */
const cropOnIos = async (uri: string): Promise<string> => {
  const { width, height } = await Image.getSize(uri);
  const output = await ImageCropPicker.openCropper({
    ...cropperOptions,
    path: uri,
    width,
    height,
  });
  const outputPath = getFilePath(output.path);
  const selection = output.cropRect ?? output;
  const { path } = await imageResizer.resizeToJpeg(outputPath, {
    maxEdgePixels: Math.max(selection.width, selection.height),
    quality: 100,
  });
  await fileStorage.deletePath(outputPath);
  return path;
};

export const cropPhoto = async (path: string): Promise<string | null> => {
  const cropOnPlatform = Platform.OS === 'android' ? cropOnAndroid : cropOnIos;
  try {
    return await cropOnPlatform(getFileUri(path));
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return null;
    }
    // On Android 10 and older, the library requests this permission before it opens.
    if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
      throw new PermissionDeniedError('WRITE_EXTERNAL_STORAGE');
    }
    throw error;
  }
};
