import type { FileTransfer } from '@/types/backend';
import type { FileStorage } from '@/types/files';

/** For Node and the browser, where a file's bytes pass through memory. */
export const createFetchFileTransfer = (
  fileStorage: FileStorage,
): FileTransfer => ({
  createJpegForm: async (fieldName, path) => {
    const bytes = new Uint8Array(await fileStorage.readBytes(path));
    const form = new FormData();
    form.append(
      fieldName,
      new Blob([bytes], { type: 'image/jpeg' }),
      'photo.jpg',
    );
    return form;
  },
  downloadFile: async ({ url, headers, targetPath, timeoutMs, signal }) => {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.ok) {
      await fileStorage.writeBytes(targetPath, bytes);
    }
    return response.status;
  },
});
