import { Platform } from 'react-native';

import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type { PhotoPicker, PhotoPickResult } from '@/types/files';

import { getFilePath } from './fileUri';
import { cropPhoto } from './photoCropper';

const mapPickerResponse = (
  { assets = [], errorCode, errorMessage }: ImagePickerResponse,
  limit: number,
): PhotoPickResult => {
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode) {
    throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
  }
  // Android's fallback picker, on devices without the photo picker, ignores selectionLimit.
  const paths = assets
    .slice(0, limit)
    .flatMap(({ uri }) => (uri ? [getFilePath(uri)] : []));
  return paths.length > 0
    ? { status: 'picked', paths }
    : { status: 'cancelled' };
};

const takePhoto = async (): Promise<PhotoPickResult> => {
  const permissionStatus = await request(
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.CAMERA
      : PERMISSIONS.IOS.CAMERA,
  );
  if (permissionStatus === RESULTS.UNAVAILABLE) {
    return { status: 'unavailable' };
  }
  if (permissionStatus !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  const response = await launchCamera({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
  return mapPickerResponse(response, 1);
};

/** The system picker needs no permission, and the library returns copies of its files. */
const pickFromLibrary = async (limit: number): Promise<PhotoPickResult> => {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  return mapPickerResponse(response, limit);
};

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, limit) =>
    source === 'camera' ? takePhoto() : pickFromLibrary(limit),
  cropPhoto,
  openSystemSettings: () => openSettings('application'),
};
