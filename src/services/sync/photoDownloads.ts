import { ApiError } from '@/types/backend';
import { isPermanentFailure } from '@/utils/apiErrors';

import type { Transaction } from '../database/transaction';
import { getPhotoPath, storePhotoFile } from '../files/photoFiles';
import { createTemporaryDirectory } from '../files/temporaryFiles';

import { collectPendingMediaKeys } from './mediaQueues';
import { processConcurrently, waitForDelay } from './scheduling';
import type { SyncContext } from './syncContext';

const CONCURRENT_DOWNLOAD_COUNT = 2;
const DELAY_PER_MISSING_PHOTO_MS = 100;
const MAX_PASS_DELAY_MS = 30_000;

const completeDownload = async (
  transaction: Transaction,
  mediaKey: string,
): Promise<void> => {
  await transaction.execute('DELETE FROM media_download WHERE media_key = ?', [
    mediaKey,
  ]);
  await transaction.execute(
    `INSERT OR IGNORE INTO media_upload (media_key, upload_state, remote_key)
     VALUES (?, 'uploaded', ?)`,
    [mediaKey, mediaKey],
  );
  transaction.changedTables.add('media_download').add('media_upload');
};

/** Returns false when the server lacks the file, or sends bytes with a different hash. */
const downloadPhoto = async (
  { callApi, recordStore, fileStorage }: SyncContext,
  mediaKey: string,
): Promise<boolean> => {
  if (await fileStorage.exists(getPhotoPath(fileStorage, mediaKey))) {
    await recordStore.write(transaction =>
      completeDownload(transaction, mediaKey),
    );
    return true;
  }

  const directory = await createTemporaryDirectory(fileStorage);
  const path = `${directory}/download.jpg`;
  try {
    await callApi((api, options) => api.downloadMedia(mediaKey, path, options));
    if ((await fileStorage.hashFile(path)) !== mediaKey) {
      return false;
    }
    await recordStore.write(async transaction => {
      await storePhotoFile(fileStorage, path, mediaKey);
      await completeDownload(transaction, mediaKey);
    });
    return true;
  } catch (error) {
    if (error instanceof ApiError && isPermanentFailure(error)) {
      return false;
    }
    throw error;
  } finally {
    await fileStorage.deletePath(directory);
  }
};

/** A photo that its device has not uploaded yet stays queued for the next pass. */
export const downloadPendingPhotos = async (
  context: SyncContext,
): Promise<void> => {
  const { recordStore, signal } = context;
  const mediaKeys = await collectPendingMediaKeys(
    recordStore,
    'media_download',
  );
  let missingCount = 0;
  await processConcurrently(mediaKeys, CONCURRENT_DOWNLOAD_COUNT, async key => {
    if (!(await downloadPhoto(context, key))) {
      missingCount += 1;
    }
  });

  if (missingCount > 0) {
    // Each upload by the other device causes a pass, so without a delay requests grow as n².
    await waitForDelay(
      Math.min(missingCount * DELAY_PER_MISSING_PHOTO_MS, MAX_PASS_DELAY_MS),
      signal,
    );
  }
};
