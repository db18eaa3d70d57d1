import type { FileStorage } from '@/types/files';

import { getFileName, getParentDirectory } from './paths';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

export type StorageEntry = Uint8Array | 'directory';

type MemoryFileStorageOptions = {
  /** Returns the SHA-256 in lowercase hexadecimal. */
  hashBytes: (bytes: Uint8Array) => Promise<string>;
  readFontAsset: FileStorage['readFontAsset'];
  getEntryUri: (path: string, entry: StorageEntry | undefined) => string;
  /** Contents by path. Their parent directories are created. */
  initialFiles?: Map<string, Uint8Array>;
  /** Receives each change. A null `bytes` is a deletion. */
  persistFile?: (path: string, bytes: Uint8Array | null) => Promise<void>;
};

const concatenateBytes = (first: Uint8Array, second: Uint8Array) => {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
};

export const createMemoryFileStorage = ({
  hashBytes,
  readFontAsset,
  getEntryUri,
  initialFiles,
  persistFile,
}: MemoryFileStorageOptions): FileStorage => {
  const entries = new Map<string, StorageEntry>([
    [DOCUMENT_DIRECTORY, 'directory'],
    [CACHE_DIRECTORY, 'directory'],
  ]);

  const getBytes = (path: string) => {
    const entry = entries.get(path);
    if (entry === undefined || entry === 'directory') {
      throw new Error(`ENOENT: path "${path}" is not a file`);
    }
    return entry;
  };

  const writeBytes = async (path: string, bytes: Uint8Array) => {
    if (entries.get(getParentDirectory(path)) !== 'directory') {
      throw new Error(`ENOENT: path "${path}" has no parent directory`);
    }
    if (entries.get(path) === 'directory') {
      throw new Error(`EISDIR: path "${path}" is a directory`);
    }
    entries.set(path, new Uint8Array(bytes));
    await persistFile?.(path, bytes);
  };

  const createDirectory = (path: string) => {
    if (entries.get(path) === 'directory') {
      return;
    }
    if (entries.has(path)) {
      throw new Error(`EEXIST: path "${path}" is a file`);
    }
    const parentDirectory = getParentDirectory(path);
    if (parentDirectory === '') {
      throw new Error(
        `EACCES: path "${path}" is outside the app's directories`,
      );
    }
    createDirectory(parentDirectory);
    entries.set(path, 'directory');
  };

  const deletePath = async (path: string) => {
    const subtreePaths =
      entries.get(path) === 'directory'
        ? [...entries.keys()].filter(key => `${key}/`.startsWith(`${path}/`))
        : [path];
    await Promise.all(
      subtreePaths.map(async entryPath => {
        const entry = entries.get(entryPath);
        entries.delete(entryPath);
        if (entry !== undefined && entry !== 'directory') {
          await persistFile?.(entryPath, null);
        }
      }),
    );
  };

  initialFiles?.forEach((bytes, path) => {
    createDirectory(getParentDirectory(path));
    entries.set(path, bytes);
  });

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    exists: async path => entries.has(path),
    createDirectory: async path => createDirectory(path),
    listDirectory: async directory =>
      [...entries]
        .filter(([path]) => getParentDirectory(path) === directory)
        .map(([path, entry]) => ({
          name: getFileName(path),
          path,
          sizeBytes: entry === 'directory' ? 0 : entry.length,
          isDirectory: entry === 'directory',
        })),
    readText: async path => new TextDecoder().decode(getBytes(path)),
    readBytes: async path => getBytes(path).slice(),
    appendText: async (path, text) => {
      const existingBytes = entries.has(path)
        ? getBytes(path)
        : new Uint8Array();
      await writeBytes(
        path,
        concatenateBytes(existingBytes, new TextEncoder().encode(text)),
      );
    },
    writeBytes,
    copyFile: async (sourcePath, targetPath) =>
      writeBytes(targetPath, getBytes(sourcePath)),
    moveFile: async (sourcePath, targetPath) => {
      await writeBytes(targetPath, getBytes(sourcePath));
      await deletePath(sourcePath);
    },
    deletePath,
    hashFile: async path => hashBytes(getBytes(path)),
    readFontAsset,
    getFileUri: path => getEntryUri(path, entries.get(path)),
  };
};
