import { Platform } from 'react-native';

import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { fileStorage } from '@/platform/fileStorage';
import { photoPicker } from '@/platform/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('@/platform/photoCropper', () => ({}));
jest.mock('@/platform/fileStorage', () => ({
  fileStorage: { cacheDirectory: '/cache', moveFile: jest.fn() },
}));
jest.mock('@/services/files/temporaryFiles', () => ({
  createTemporaryDirectory: async () => '/cache/temporary',
}));

beforeEach(() => {
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/new%20photo.jpg' }],
  });
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.jpg' }, { uri: 'file:///tmp/b.jpg' }],
  });
});

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it('returns the path of a camera photo', async () => {
  expect(await photoPicker.pickPhotos('camera', 12)).toEqual({
    status: 'picked',
    paths: ['/cache/temporary/new photo.jpg'],
  });
});

it.each([
  ['android', 'android.permission.CAMERA'],
  ['ios', 'ios.permission.CAMERA'],
])(
  'requests the camera permission of %s',
  async (platform, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await photoPicker.pickPhotos('camera', 12);

    expect(request).toHaveBeenCalledWith(expectedPermission);
  },
);

it.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'reports the camera permission status %s as %s',
  async (permissionStatus, status) => {
    request.mockResolvedValue(permissionStatus);

    expect(await photoPicker.pickPhotos('camera', 12)).toEqual({ status });
  },
);

it('picks from the library while the camera permission is blocked', async () => {
  request.mockResolvedValue('blocked');

  expect(await photoPicker.pickPhotos('library', 12)).toEqual({
    status: 'picked',
    paths: ['/cache/temporary/a.jpg', '/cache/temporary/b.jpg'],
  });
});

it('moves the library’s copy into the directory that the next launch deletes', async () => {
  await photoPicker.pickPhotos('library', 1);

  expect(fileStorage.moveFile.mock.calls).toEqual([
    ['/tmp/a.jpg', '/cache/temporary/a.jpg'],
  ]);
});

it('does not move a file outside the cache on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await photoPicker.pickPhotos('library', 1)).toEqual({
    status: 'picked',
    paths: ['/tmp/a.jpg'],
  });
});

it('drops photos beyond the limit', async () => {
  expect(await photoPicker.pickPhotos('library', 1)).toEqual({
    status: 'picked',
    paths: ['/cache/temporary/a.jpg'],
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
])('reports the response %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.pickPhotos('camera', 12)).toEqual({ status });
});

it('rejects on any other picker error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoPicker.pickPhotos('library', 12)).rejects.toThrow(
    'Unsupported file type',
  );
});
