import type { DocumentPicker, FileStorage } from '@/types/files';

import { chooseFiles } from './chooseFiles';

export const createBrowserDocumentPicker = (
  fileStorage: FileStorage,
): DocumentPicker => ({
  pickDocument: async () => {
    const [file] = await chooseFiles(fileStorage, { accept: '*/*', limit: 1 });
    return file ?? null;
  },
});
