import { type UnzipFileFilter, unzipSync, zipSync } from 'fflate';

import { CancelledError, CorruptArchiveError } from '@/types/errors';
import type {
  FileEntry,
  FileStorage,
  ProgressOptions,
  ZipArchiver,
  ZipEntry,
} from '@/types/files';

import { getParentDirectory } from './paths';

const throwIfCancelled = ({ signal }: ProgressOptions) => {
  if (signal.aborted) {
    throw new CancelledError();
  }
};

const processWithProgress = async <Item>(
  items: Item[],
  options: ProgressOptions,
  processItem: (item: Item) => Promise<void>,
) => {
  for (const [index, item] of items.entries()) {
    throwIfCancelled(options);
    await processItem(item);
    options.onProgress((index + 1) / items.length);
  }
  throwIfCancelled(options);
};

/** fflate does not expose the encryption flag, so `isEncrypted` is always false. */
export const createFflateZipArchiver = (
  fileStorage: FileStorage,
): ZipArchiver => {
  const listDescendants = async (directory: string): Promise<FileEntry[]> => {
    const children = await fileStorage.listDirectory(directory);
    const subtrees = await Promise.all(
      children
        .filter(child => child.isDirectory)
        .map(child => listDescendants(child.path)),
    );
    return [...children, ...subtrees.flat()];
  };

  const readArchive = async (archivePath: string, filter?: UnzipFileFilter) => {
    const bytes = await fileStorage.readBytes(archivePath);
    try {
      return unzipSync(bytes, { filter });
    } catch {
      throw new CorruptArchiveError(archivePath);
    }
  };

  return {
    createArchive: async (sourceDirectory, archivePath, options) => {
      const contents: Record<string, Uint8Array> = {};
      const entries = await listDescendants(sourceDirectory);
      await processWithProgress(entries, options, async entry => {
        const name = entry.path.slice(sourceDirectory.length + 1);
        if (entry.isDirectory) {
          contents[`${name}/`] = new Uint8Array();
        } else {
          contents[name] = await fileStorage.readBytes(entry.path);
        }
      });
      await fileStorage.writeBytes(archivePath, zipSync(contents));
    },

    listEntries: async archivePath => {
      const entries: ZipEntry[] = [];
      // A filter that rejects every entry reads the index without decompressing.
      await readArchive(archivePath, ({ name, originalSize }) => {
        entries.push({
          path: name,
          uncompressedSizeBytes: originalSize,
          isDirectory: name.endsWith('/'),
          isEncrypted: false,
        });
        return false;
      });
      return entries;
    },

    extractArchive: async (archivePath, targetDirectory, options) => {
      const entries = Object.entries(await readArchive(archivePath));
      await fileStorage.createDirectory(targetDirectory);
      await processWithProgress(entries, options, async ([name, bytes]) => {
        const path = `${targetDirectory}/${name}`;
        await fileStorage.createDirectory(getParentDirectory(path));
        if (!name.endsWith('/')) {
          await fileStorage.writeBytes(path, bytes);
        }
      });
    },
  };
};
