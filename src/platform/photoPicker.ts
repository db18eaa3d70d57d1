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

import { createTemporaryDirectory } from '@/services/files/temporaryFiles';
import type { PhotoPicker, PhotoPickResult } from '@/types/files';

import { fileStorage } from './fileStorage';
import { getFilePath } from './fileUri';
import { cropPhoto } from './photoCropper';

/** The library never deletes its copies, which hold the photo's location metadata. */
const moveToTemporaryDirectory = async (path: string): Promise<string> => {
  // For a `file://` selection, Android returns the user's own file instead of a copy.
  if (
    Platform.OS === 'android' &&
    !path.startsWith(`${fileStorage.cacheDirectory}/`)
  ) {
    return path;
  }
  const directory = await createTemporaryDirectory(fileStorage);
  const targetPath = `${directory}/${path.split('/').pop()}`;
  await fileStorage.moveFile(path, targetPath);
  return targetPath;
};

const mapPickerResponse = async (
  { assets = [], errorCode, errorMessage }: ImagePickerResponse,
  limit: number,
): Promise<PhotoPickResult> => {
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
  if (paths.length === 0) {
    return { status: 'cancelled' };
  }
  return {
    status: 'picked',
    paths: await Promise.all(paths.map(moveToTemporaryDirectory)),
  };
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
