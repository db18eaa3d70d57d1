import { Platform } from 'react-native';

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import RNFS from 'react-native-fs';

import type { FileEntry, FileStorage } from '@/types/files';

import { encodePath, getFileUri } from './fileUri';

/** On Android, react-native-fs parses a path as a URI to read, write or copy it. */
const getStreamPath = (path: string): string =>
  Platform.OS === 'android' ? encodePath(path) : path;

const readBytes = async (path: string): Promise<Uint8Array> =>
  fromBase64(await RNFS.readFile(getStreamPath(path), 'base64'));

const deletePath = async (path: string): Promise<void> => {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
};

/** iOS neither copies nor moves onto an existing file. */
const prepareTarget = async (
  sourcePath: string,
  targetPath: string,
): Promise<void> => {
  if (!(await RNFS.exists(sourcePath))) {
    throw new Error(`sourcePath "${sourcePath}" does not exist`);
  }
  await deletePath(targetPath);
};

const listDirectory = async (path: string): Promise<FileEntry[]> => {
  if (!(await RNFS.exists(path))) {
    return [];
  }
  const items = await RNFS.readDir(path);
  return items.map(item => ({
    name: item.name,
    path: item.path,
    sizeBytes: item.size,
    isDirectory: item.isDirectory(),
  }));
};

export const fileStorage: FileStorage = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  exists: path => RNFS.exists(path),
  createDirectory: path => RNFS.mkdir(path),
  listDirectory,
  readText: async path => new TextDecoder().decode(await readBytes(path)),
  readBytes,
  appendText: (path, text) =>
    RNFS.appendFile(
      getStreamPath(path),
      toBase64(new TextEncoder().encode(text)),
      'base64',
    ),
  writeBytes: (path, bytes) =>
    RNFS.writeFile(getStreamPath(path), toBase64(bytes), 'base64'),
  copyFile: async (sourcePath, targetPath) => {
    await prepareTarget(sourcePath, targetPath);
    await RNFS.copyFile(getStreamPath(sourcePath), getStreamPath(targetPath));
  },
  moveFile: async (sourcePath, targetPath) => {
    await prepareTarget(sourcePath, targetPath);
    await RNFS.moveFile(sourcePath, targetPath);
  },
  deletePath,
  hashFile: path => RNFS.hash(path, 'sha256'),
  readFontAsset: async fileName =>
    Platform.OS === 'android'
      ? fromBase64(await RNFS.readFileAssets(`fonts/${fileName}`, 'base64'))
      : readBytes(`${RNFS.MainBundlePath}/${fileName}`),
  getFileUri,
};
