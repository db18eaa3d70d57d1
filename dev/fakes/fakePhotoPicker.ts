import type {
  FileStorage,
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
} from '@/types/files';

import { writeTemporaryFile } from './writeTemporaryFile';

type FakePhotoPicker = PhotoPicker & {
  /** The result of `pickPhotos` for each source. */
  statusBySource: Record<PhotoSource, PhotoPickResult['status']>;
  /** The number of photos that the user selects in the library, capped by `limit`. */
  librarySelectionCount: number;
  isCropCancelled: boolean;
  settingsOpenCount: number;
};

/** Every picked or cropped photo has distinct bytes, which are not a decodable image. */
export const createFakePhotoPicker = (
  fileStorage: FileStorage,
): FakePhotoPicker => {
  const writePhoto = () =>
    writeTemporaryFile(
      fileStorage,
      'photo.jpg',
      new TextEncoder().encode(`photo ${crypto.randomUUID()}`),
    );

  const picker: FakePhotoPicker = {
    statusBySource: { camera: 'picked', library: 'picked' },
    librarySelectionCount: 1,
    isCropCancelled: false,
    settingsOpenCount: 0,
    pickPhotos: async (source, limit) => {
      const status = picker.statusBySource[source];
      if (status !== 'picked') {
        return { status };
      }
      const length =
        source === 'camera' ? 1 : Math.min(picker.librarySelectionCount, limit);
      const paths = await Promise.all(Array.from({ length }, writePhoto));
      return { status, paths };
    },
    cropPhoto: async path => {
      if (!(await fileStorage.exists(path))) {
        throw new Error(`ENOENT: path "${path}" is not a file`);
      }
      return picker.isCropCancelled ? null : writePhoto();
    },
    openSystemSettings: async () => {
      picker.settingsOpenCount += 1;
    },
  };
  return picker;
};
