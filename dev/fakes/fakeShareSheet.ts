import type { FileStorage, ShareOutcome, ShareSheet } from '@/types/files';

import { getFileName } from './paths';
import { readSharedFile } from './readSharedFile';

type FakeShareSheet = ShareSheet & {
  /** The result of every share. */
  outcome: ShareOutcome;
  /** Everything that was offered, oldest first, whatever the outcome. */
  sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
  sharedTexts: string[];
};

export const createFakeShareSheet = (
  fileStorage: FileStorage,
): FakeShareSheet => {
  const shareSheet: FakeShareSheet = {
    outcome: 'shared',
    sharedFiles: [],
    sharedTexts: [],
    shareFile: async (path, mimeType) => {
      const bytes = await readSharedFile(fileStorage, path);
      shareSheet.sharedFiles.push({ name: getFileName(path), mimeType, bytes });
      return shareSheet.outcome;
    },
    shareText: async text => {
      shareSheet.sharedTexts.push(text);
      return shareSheet.outcome;
    },
  };
  return shareSheet;
};
