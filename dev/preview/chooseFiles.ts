import type { FileStorage, PickedDocument } from '@/types/files';

import { writeTemporaryFile } from '../fakes/writeTemporaryFile';

import { readBlobBytes } from './blobs';

type ChooserOptions = { accept: string; limit: number };

const openFileChooser = ({ accept, limit }: ChooserOptions) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    const resolveSelection = () => {
      input.remove();
      resolve([...(input.files ?? [])].slice(0, limit));
    };
    input.type = 'file';
    input.hidden = true;
    input.accept = accept;
    input.multiple = limit > 1;
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });

/** Copies the chosen files into the cache directory. Returns none when cancelled. */
export const chooseFiles = async (
  fileStorage: FileStorage,
  options: ChooserOptions,
): Promise<PickedDocument[]> => {
  const files = await openFileChooser(options);

  return Promise.all(
    files.map(async file => {
      const bytes = await readBlobBytes(file);
      const path = await writeTemporaryFile(fileStorage, file.name, bytes);
      return { path, name: file.name, sizeBytes: file.size };
    }),
  );
};
