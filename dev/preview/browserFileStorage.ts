import { toHex } from '@exodus/bytes/hex.js';

import type { FileStorage } from '@/types/files';

import {
  createMemoryFileStorage,
  type StorageEntry,
} from '../fakes/memoryFileStorage';

import { createBlob, readBlobBytes } from './blobs';
import { openPersistentStore } from './persistentStore';

/** An image fails to load from it, without a network request. */
const MISSING_FILE_URI = 'data:,';

const objectUrlCache = new WeakMap<Uint8Array, string>();

const getEntryUri = (_path: string, entry: StorageEntry | undefined) => {
  if (entry === undefined || entry === 'directory') {
    return MISSING_FILE_URI;
  }
  const url =
    objectUrlCache.get(entry) ?? URL.createObjectURL(createBlob(entry));
  objectUrlCache.set(entry, url);
  return url;
};

const hashBytes = async (bytes: Uint8Array) => {
  const digest = await crypto.subtle.digest('SHA-256', new Uint8Array(bytes));
  return toHex(new Uint8Array(digest));
};

const readFontAsset = async (fileName: string) => {
  const response = await fetch(
    new URL(`../../src/assets/fonts/${fileName}`, import.meta.url),
  );
  return readBlobBytes(await response.blob());
};

/** Files survive a reload. Empty directories do not. */
export const openBrowserFileStorage = async (): Promise<FileStorage> => {
  const store = await openPersistentStore('files');

  return createMemoryFileStorage({
    hashBytes,
    readFontAsset,
    getEntryUri,
    initialFiles: store.initialValues,
    persistFile: store.writeValue,
  });
};
