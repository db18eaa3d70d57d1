import { DeviceEventEmitter, NativeModules } from 'react-native';

import RNFS from 'react-native-fs';

import { zipArchiver } from '@/platform/zipArchiver';
import { CancelledError, CorruptArchiveError } from '@/types/errors';

jest.mock('react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));

const nativeZip = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancel: jest.fn(async () => {}),
  listContents: jest.fn(),
  unzip: jest.fn(),
  zipFolder: jest.fn(),
};
NativeModules.RNZipArchive = nativeZip;

const createOptions = () => ({
  onProgress: jest.fn(),
  signal: new AbortController().signal,
});

const emitProgress = progress =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

afterEach(() => jest.clearAllMocks());

it('replaces an existing archive', async () => {
  await zipArchiver.createArchive('/export', '/backup.zip', createOptions());

  expect(RNFS.unlink).toHaveBeenCalledWith('/backup.zip');
  expect(nativeZip.zipFolder).toHaveBeenCalledWith('/export', '/backup.zip', 1);
});

it('reports progress only while the operation runs', async () => {
  const options = createOptions();
  nativeZip.zipFolder.mockImplementationOnce(async () => emitProgress(0.5));

  await zipArchiver.createArchive('/export', '/backup.zip', options);
  emitProgress(0.9);

  expect(options.onProgress.mock.calls).toEqual([[0.5]]);
});

it('rejects with CancelledError when the signal aborts', async () => {
  const controller = new AbortController();
  nativeZip.unzip.mockReturnValueOnce(new Promise(() => {}));

  const extraction = zipArchiver.extractArchive('/backup.zip', '/import', {
    onProgress: jest.fn(),
    signal: controller.signal,
  });
  controller.abort();

  await expect(extraction).rejects.toBeInstanceOf(CancelledError);
});

it('lists entries with their uncompressed sizes', async () => {
  nativeZip.listContents.mockResolvedValueOnce([
    {
      path: 'data.json',
      size: 900,
      compressedSize: 200,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);

  expect(await zipArchiver.listEntries('/backup.zip')).toEqual([
    {
      path: 'data.json',
      uncompressedSizeBytes: 900,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);
});

it.each(['ERR_CORRUPT_ARCHIVE', 'ERR_UNZIP'])(
  'maps %s from a listing to CorruptArchiveError',
  async code => {
    nativeZip.listContents.mockRejectedValueOnce({ code });

    await expect(zipArchiver.listEntries('/backup.zip')).rejects.toBeInstanceOf(
      CorruptArchiveError,
    );
  },
);

it.each(['ERR_CORRUPT_ARCHIVE', 'ERR_UNSAFE_PATH'])(
  'maps %s from an extraction to CorruptArchiveError',
  async code => {
    nativeZip.unzip.mockRejectedValueOnce({ code });

    await expect(
      zipArchiver.extractArchive('/backup.zip', '/import', createOptions()),
    ).rejects.toBeInstanceOf(CorruptArchiveError);
  },
);

it('rethrows a write failure during an extraction', async () => {
  const error = { code: 'ERR_UNZIP', message: 'No space left on device' };
  nativeZip.unzip.mockRejectedValueOnce(error);

  await expect(
    zipArchiver.extractArchive('/backup.zip', '/import', createOptions()),
  ).rejects.toBe(error);
});
