import type { FileStorage } from '@/types/files';

/** Enforces Android's restriction that a shared file is in the cache directory. */
export const readSharedFile = async (
  fileStorage: FileStorage,
  path: string,
): Promise<Uint8Array> => {
  if (!path.startsWith(`${fileStorage.cacheDirectory}/`)) {
    throw new Error(`path "${path}" is outside the cache directory`);
  }
  return fileStorage.readBytes(path);
};
