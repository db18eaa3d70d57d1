import { createRecord } from '@/services/database/recordWrites';
import { getPhotoPath, storePhotoFile } from '@/services/files/photoFiles';

import type { TestServices } from '../app/createTestServices';

/** Adds a JPEG of `byteCount` bytes to the instrument or its mod, and returns its media key. */
export const insertJpegPhoto = async (
  { recordStore, fileStorage }: TestServices,
  instrumentId: string,
  byteCount = 16,
  customizationId: string | null = null,
) => {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff]);
  const path = `${fileStorage.cacheDirectory}/photo.jpg`;
  await fileStorage.writeBytes(path, bytes);
  const mediaKey = await fileStorage.hashFile(path);
  await recordStore.write(async transaction => {
    await storePhotoFile(fileStorage, path, mediaKey);
    await createRecord(transaction, 'photo', {
      instrumentId,
      customizationId,
      mediaKey,
      createdAt: transaction.now,
    });
  });
  return mediaKey;
};

export const hasPhotoFile = ({ fileStorage }: TestServices, mediaKey: string) =>
  fileStorage.exists(getPhotoPath(fileStorage, mediaKey));
