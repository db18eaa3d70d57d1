import RNFS from 'react-native-fs';

import type { DownloadRequest, FileTransfer } from '@/types/backend';

import { getFileUri } from './fileUri';

/** On iOS the library never settles a download that could be resumed, so this rejects itself. */
const downloadFile = ({
  url,
  headers,
  targetPath,
  timeoutMs,
  signal,
}: DownloadRequest): Promise<number> =>
  new Promise((resolve, reject) => {
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: targetPath,
      headers,
      resumable: () => stopDownload(),
    });
    const removeListeners = () => {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', stopDownload);
    };
    const stopDownload = () => {
      removeListeners();
      RNFS.stopDownload(jobId);
      reject(
        new Error(
          `The download of url "${url}" timed out, was aborted or lost its connection`,
        ),
      );
    };
    const timeoutId = setTimeout(stopDownload, timeoutMs);
    signal.addEventListener('abort', stopDownload);

    promise
      .finally(removeListeners)
      .then(({ statusCode }) => resolve(statusCode), reject);
  });

export const fileTransfer: FileTransfer = {
  // React Native's networking module reads a part with a `uri` from disk.
  createJpegForm: async (fieldName, path) => {
    const form = new FormData();
    form.append(fieldName, {
      uri: getFileUri(path),
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
    return form;
  },
  downloadFile,
};
