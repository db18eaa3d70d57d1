import { hasStatus } from '@/utils/apiErrors';

import type { Transaction } from '../database/transaction';
import { getPhotoPath, storePhotoFile } from '../files/photoFiles';
import { createTemporaryDirectory } from '../files/temporaryFiles';

import { processMediaQueue, type MediaQueue } from './mediaQueues';
import { waitForDelay } from './scheduling';
import type { SyncContext } from './syncContext';

const DELAY_PER_MISSING_PHOTO_MS = 100;
const MAX_PASS_DELAY_MS = 30_000;

/** Photos that the server lacked at the last attempt come last. */
export const DOWNLOAD_QUEUE: MediaQueue = {
  table: 'media_download',
  condition: 'failure_count = 0',
  orderBy: `download_state = 'missing', media_key`,
  concurrency: 2,
};

/** A separate queue, so that a slow retry or its backoff delays no other photo. */
export const DOWNLOAD_RETRY_QUEUE: MediaQueue = {
  table: 'media_download',
  condition: 'failure_count > 0',
  orderBy: 'failure_count, media_key',
  concurrency: 1,
};

const setDownloadState = async (
  transaction: Transaction,
  mediaKey: string,
  state: 'missing' | 'failed',
): Promise<void> => {
  await transaction.execute(
    'UPDATE media_download SET download_state = ?, failure_count = failure_count + ? WHERE media_key = ?',
    [state, state === 'failed' ? 1 : 0, mediaKey],
  );
  transaction.changedTables.add('media_download');
};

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

const downloadPhoto = async (
  { callApi, recordStore, fileStorage }: SyncContext,
  mediaKey: string,
): Promise<void> => {
  if (await fileStorage.exists(getPhotoPath(fileStorage, mediaKey))) {
    await recordStore.write(transaction =>
      completeDownload(transaction, mediaKey),
    );
    return;
  }

  const directory = await createTemporaryDirectory(fileStorage);
  const path = `${directory}/download.jpg`;
  try {
    await callApi((api, options) => api.downloadMedia(mediaKey, path, options));
    const hash = await fileStorage.hashFile(path);
    if (hash !== mediaKey) {
      throw new Error(`The download of mediaKey ${mediaKey} has hash ${hash}`);
    }
    await recordStore.write(async transaction => {
      await storePhotoFile(fileStorage, path, mediaKey);
      await completeDownload(transaction, mediaKey);
    });
  } finally {
    await fileStorage.deletePath(directory);
  }
};

/** A photo that the server lacks stays queued for the next pass. Any other failure rejects. */
export const downloadQueuedPhotos = async (
  context: SyncContext,
  queue: MediaQueue,
): Promise<void> => {
  const { recordStore, networkMonitor, signal } = context;
  let missingCount = 0;
  await processMediaQueue(recordStore, queue, async mediaKey => {
    try {
      await downloadPhoto(context, mediaKey);
    } catch (error) {
      if (hasStatus(error, 404)) {
        missingCount += 1;
        await recordStore.write(transaction =>
          setDownloadState(transaction, mediaKey, 'missing'),
        );
        return;
      }
      if (await networkMonitor.isOnline()) {
        await recordStore.write(transaction =>
          setDownloadState(transaction, mediaKey, 'failed'),
        );
      }
      throw error;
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
