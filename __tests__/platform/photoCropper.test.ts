import { Image, Platform } from 'react-native';

import ImageCropPicker from 'react-native-image-crop-picker';

import { imageResizer } from '@/platform/imageResizer';
import { cropPhoto } from '@/platform/photoCropper';
import { PermissionDeniedError } from '@/types/errors';

jest.mock('react-native-fs', () => ({ exists: async () => false }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('@/platform/imageResizer', () => ({
  imageResizer: { resizeToJpeg: jest.fn() },
}));

const getCropperOptions = () => ImageCropPicker.openCropper.mock.lastCall[0];

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 2048, height: 1536 });
  imageResizer.resizeToJpeg.mockResolvedValue({ path: '/cache/resized.jpg' });
  ImageCropPicker.openCropper.mockResolvedValue({
    path: 'file:///tmp/cropped.jpg',
    width: 1152,
    height: 1536,
    cropRect: { width: 600, height: 800 },
  });
});

afterEach(() => jest.restoreAllMocks());

it('opens a free-form selection of the whole photo on iOS', async () => {
  await cropPhoto('/photos/a.jpg');

  expect(getCropperOptions()).toMatchObject({
    path: 'file:///photos/a.jpg',
    freeStyleCropEnabled: true,
    width: 2048,
    height: 1536,
  });
});

it('scales the iOS output back to the size of the selection', async () => {
  expect(await cropPhoto('/photos/a.jpg')).toBe('/cache/resized.jpg');
  expect(imageResizer.resizeToJpeg).toHaveBeenLastCalledWith(
    '/tmp/cropped.jpg',
    { maxEdgePixels: 800, quality: 100 },
  );
});

it('sets no output size on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await cropPhoto('/photos/a.jpg');

  expect(getCropperOptions()).not.toHaveProperty('width');
});

it('returns the path of the unscaled output on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await cropPhoto('/photos/a.jpg')).toBe('/tmp/cropped.jpg');
});

it('returns null when the cropper is cancelled', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await cropPhoto('/photos/a.jpg')).toBeNull();
});

it('rejects with PermissionDeniedError when storage access is denied', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({
    code: 'E_NO_LIBRARY_PERMISSION',
  });

  await expect(cropPhoto('/photos/a.jpg')).rejects.toBeInstanceOf(
    PermissionDeniedError,
  );
});

it('rethrows any other cropper error', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({
    code: 'E_CANNOT_SAVE_IMAGE',
  });

  await expect(cropPhoto('/photos/a.jpg')).rejects.toEqual({
    code: 'E_CANNOT_SAVE_IMAGE',
  });
});
