import type { ShareOutcome } from '@/types/files';
import type { PlatformServices } from '@/types/platform';

import { createTemporaryDirectory } from './temporaryFiles';

type NewFile = {
  fileName: string;
  mimeType: string;
  writeFile: (path: string) => Promise<void>;
};

/**
 * Deletes the file on failure. Otherwise it stays until the next launch, because on Android
 * the receiving app reads it after the share sheet has closed.
 */
export const shareNewFile = async (
  { fileStorage, shareSheet }: PlatformServices,
  { fileName, mimeType, writeFile }: NewFile,
): Promise<ShareOutcome> => {
  const directory = await createTemporaryDirectory(fileStorage);
  const path = `${directory}/${fileName}`;
  try {
    await writeFile(path);
    return await shareSheet.shareFile(path, mimeType);
  } catch (error) {
    await fileStorage.deletePath(directory);
    throw error;
  }
};
