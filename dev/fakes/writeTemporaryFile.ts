import type { FileStorage } from '@/types/files';

/** Writes `bytes` to a unique path in the cache directory, and returns that path. */
export const writeTemporaryFile = async (
  fileStorage: FileStorage,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> => {
  const path = `${fileStorage.cacheDirectory}/${crypto.randomUUID()}-${fileName}`;
  await fileStorage.writeBytes(path, bytes);
  return path;
};
