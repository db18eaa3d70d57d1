import { Platform } from 'react-native';

import RNFS from 'react-native-fs';

import { fileStorage } from '@/platform/fileStorage';

jest.mock('react-native-fs', () => ({
  MainBundlePath: '/Tonecase.app',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  hash: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const setExistingPaths = (...paths) =>
  RNFS.exists.mockImplementation(async path => paths.includes(path));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

it('decodes the base64 content of a file into bytes', async () => {
  RNFS.readFile.mockResolvedValue('AP+A');

  expect([...(await fileStorage.readBytes('/cache/a'))]).toEqual([0, 255, 128]);
});

it('writes bytes as base64', async () => {
  await fileStorage.writeBytes('/cache/a', Uint8Array.of(0, 255, 128));

  expect(RNFS.writeFile).toHaveBeenCalledWith('/cache/a', 'AP+A', 'base64');
});

it('reads text as UTF-8', async () => {
  RNFS.readFile.mockResolvedValue('SMO2Zm5lcg==');

  expect(await fileStorage.readText('/cache/a')).toBe('Höfner');
});

it('appends text as UTF-8', async () => {
  await fileStorage.appendText('/cache/a', 'Höfner');

  expect(RNFS.appendFile).toHaveBeenCalledWith(
    '/cache/a',
    'SMO2Zm5lcg==',
    'base64',
  );
});

it.each([
  ['android', '/cache/Gig%20%232.pdf'],
  ['ios', '/cache/Gig #2.pdf'],
])(
  'passes a path with reserved characters to %s as %s',
  async (platform, expectedPath) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await fileStorage.writeBytes('/cache/Gig #2.pdf', new Uint8Array());

    expect(RNFS.writeFile).toHaveBeenCalledWith(expectedPath, '', 'base64');
  },
);

it('lists the entries of a directory', async () => {
  setExistingPaths('/photos');
  RNFS.readDir.mockResolvedValue([
    {
      name: 'a.jpg',
      path: '/photos/a.jpg',
      size: 2048,
      isDirectory: () => false,
    },
  ]);

  expect(await fileStorage.listDirectory('/photos')).toEqual([
    {
      name: 'a.jpg',
      path: '/photos/a.jpg',
      sizeBytes: 2048,
      isDirectory: false,
    },
  ]);
});

it('lists a missing directory as empty', async () => {
  setExistingPaths();

  expect(await fileStorage.listDirectory('/photos')).toEqual([]);
});

it('skips the deletion of a missing path', async () => {
  setExistingPaths();

  await fileStorage.deletePath('/photos');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

describe.each(['copyFile', 'moveFile'])('%s', method => {
  it('replaces an existing target', async () => {
    setExistingPaths('/source', '/target');

    await fileStorage[method]('/source', '/target');

    expect(RNFS.unlink).toHaveBeenCalledWith('/target');
    expect(RNFS[method]).toHaveBeenCalledWith('/source', '/target');
  });

  it('keeps the target when the source is missing', async () => {
    setExistingPaths('/target');

    await expect(fileStorage[method]('/source', '/target')).rejects.toThrow(
      'sourcePath "/source" does not exist',
    );
    expect(RNFS.unlink).not.toHaveBeenCalled();
  });
});

it('hashes a file with SHA-256', async () => {
  await fileStorage.hashFile('/photos/a.jpg');

  expect(RNFS.hash).toHaveBeenCalledWith('/photos/a.jpg', 'sha256');
});

it('reads a font from the main bundle on iOS', async () => {
  RNFS.readFile.mockResolvedValue('AAE=');

  await fileStorage.readFontAsset('Inter-Regular.ttf');

  expect(RNFS.readFile).toHaveBeenCalledWith(
    '/Tonecase.app/Inter-Regular.ttf',
    'base64',
  );
});

it('reads a font from the assets on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  RNFS.readFileAssets.mockResolvedValue('AAE=');

  await fileStorage.readFontAsset('Inter-Regular.ttf');

  expect(RNFS.readFileAssets).toHaveBeenCalledWith(
    'fonts/Inter-Regular.ttf',
    'base64',
  );
});
