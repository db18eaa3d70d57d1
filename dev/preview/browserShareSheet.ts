import type { FileStorage, ShareSheet } from '@/types/files';

import { getFileName } from '../fakes/paths';
import { readSharedFile } from '../fakes/readSharedFile';

import { createBlob } from './blobs';

const downloadBlob = (blob: Blob, fileName: string) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** Sharing downloads the file, or the text as `shared.txt`. */
export const createBrowserShareSheet = (
  fileStorage: FileStorage,
): ShareSheet => ({
  shareFile: async (path, mimeType) => {
    const bytes = await readSharedFile(fileStorage, path);
    downloadBlob(createBlob(bytes, mimeType), getFileName(path));
    return 'shared';
  },
  shareText: async text => {
    downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared.txt');
    return 'shared';
  },
});
