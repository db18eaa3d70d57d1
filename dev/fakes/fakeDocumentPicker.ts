import type { DocumentPicker, FileStorage } from '@/types/files';

import { writeTemporaryFile } from './writeTemporaryFile';

type FakeDocumentPicker = DocumentPicker & {
  /** Queues the file that the user picks next. With an empty queue, the user cancels. */
  enqueueDocument: (name: string, content: Uint8Array | string) => void;
};

export const createFakeDocumentPicker = (
  fileStorage: FileStorage,
): FakeDocumentPicker => {
  const queue: { name: string; bytes: Uint8Array }[] = [];

  return {
    enqueueDocument: (name, content) => {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      queue.push({ name, bytes });
    },
    pickDocument: async () => {
      const file = queue.shift();
      if (!file) {
        return null;
      }
      const path = await writeTemporaryFile(fileStorage, file.name, file.bytes);
      return { path, name: file.name, sizeBytes: file.bytes.length };
    },
  };
};
