import RNFS from 'react-native-fs';

import { fileTransfer } from '@/platform/fileTransfer';

jest.mock('react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

const startDownload = (promise, signal = new AbortController().signal) => {
  jest.mocked(RNFS.downloadFile).mockReturnValue({ jobId: 7, promise });
  return fileTransfer.downloadFile({
    url: 'https://sync.example.com/media/abc',
    headers: { Authorization: 'Bearer token' },
    targetPath: '/cache/download.jpg',
    timeoutMs: 1_000,
    signal,
  });
};

const createUnsettledPromise = () => new Promise(() => undefined);

it('gives the form a file URI instead of the bytes', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await fileTransfer.createJpegForm('file', '/My Documents/a.jpg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///My%20Documents/a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('returns the HTTP status of a download', async () => {
  expect(await startDownload(Promise.resolve({ statusCode: 404 }))).toBe(404);
});

it('rejects at the timeout when the library never settles', async () => {
  const download = startDownload(createUnsettledPromise());

  jest.advanceTimersByTime(1_000);

  await expect(download).rejects.toThrow('timed out');
});

it('stops the native download when the signal aborts', async () => {
  const controller = new AbortController();
  const download = startDownload(createUnsettledPromise(), controller.signal);

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});

it('rejects when iOS reports an interrupted download as resumable', async () => {
  const download = startDownload(createUnsettledPromise());

  jest.mocked(RNFS.downloadFile).mock.lastCall[0].resumable();

  await expect(download).rejects.toThrow('lost its connection');
});
