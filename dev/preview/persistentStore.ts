import { createBlob, readBlobBytes } from './blobs';

type PersistentStore = {
  /** The contents at the time the store was opened. */
  initialValues: Map<string, Uint8Array>;
  /** A null `bytes` deletes the key. */
  writeValue: (key: string, bytes: Uint8Array | null) => Promise<void>;
};

/** Opens a key-value store in the origin private file system, which survives a reload. */
export const openPersistentStore = async (
  name: string,
): Promise<PersistentStore> => {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(name, { create: true });

  const initialValues = new Map<string, Uint8Array>();
  for await (const fileName of directory.keys()) {
    const handle = await directory.getFileHandle(fileName);
    const file = await handle.getFile();
    initialValues.set(decodeURIComponent(fileName), await readBlobBytes(file));
  }

  const writeFile = async (fileName: string, bytes: Uint8Array) => {
    const handle = await directory.getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    await stream.write(createBlob(bytes));
    await stream.close();
  };

  return {
    initialValues,
    writeValue: async (key, bytes) => {
      const fileName = encodeURIComponent(key);
      // The lock applies concurrent writes in the order of their calls.
      await navigator.locks.request(name, () =>
        bytes ? writeFile(fileName, bytes) : directory.removeEntry(fileName),
      );
    },
  };
};
