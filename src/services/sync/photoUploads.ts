import { ApiError } from '@/types/backend';
import { isPermanentFailure } from '@/utils/apiErrors';

import { enqueueDownloads } from '../database/syncQueue';
import type { Transaction } from '../database/transaction';
import { getPhotoPath } from '../files/photoFiles';

import { processMediaQueue, type MediaQueue } from './mediaQueues';
import { waitForDelay } from './scheduling';
import type { SyncContext } from './syncContext';

const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];

const UPLOAD_QUEUE: MediaQueue = {
  table: 'media_upload',
  condition: `upload_state = 'pending'`,
  orderBy: 'media_key',
  concurrency: 2,
};

/**
 * Returns the error of a failed upload, or null once the server has the file.
 * Rejects when the device is offline or the server is down, which uses up no retry.
 */
const attemptUpload = async (
  { callApi, fileStorage, networkMonitor }: SyncContext,
  mediaKey: string,
): Promise<ApiError | null> => {
  if (await callApi((api, options) => api.hasMedia(mediaKey, options))) {
    return null;
  }
  const path = getPhotoPath(fileStorage, mediaKey);
  try {
    await callApi((api, options) => api.uploadMedia(mediaKey, path, options));
    return null;
  } catch (error) {
    if (error instanceof ApiError && (await networkMonitor.isOnline())) {
      return error;
    }
    throw error;
  }
};

const uploadWithRetries = async (
  context: SyncContext,
  mediaKey: string,
): Promise<ApiError | null> => {
  for (const delayMs of RETRY_DELAYS_MS) {
    const error = await attemptUpload(context, mediaKey);
    if (error === null || isPermanentFailure(error)) {
      return error;
    }
    await waitForDelay(delayMs, context.signal);
  }
  return attemptUpload(context, mediaKey);
};

const storeUploadResult = async (
  transaction: Transaction,
  mediaKey: string,
  error: ApiError | null,
): Promise<void> => {
  await transaction.execute(
    'UPDATE media_upload SET upload_state = ?, remote_key = ?, error_code = ? WHERE media_key = ?',
    error === null
      ? ['uploaded', mediaKey, null, mediaKey]
      : ['failed', null, error.code, mediaKey],
  );
  transaction.changedTables.add('media_upload');
};

const moveToDownloadQueue = async (
  transaction: Transaction,
  mediaKey: string,
): Promise<void> => {
  await transaction.execute('DELETE FROM media_upload WHERE media_key = ?', [
    mediaKey,
  ]);
  await enqueueDownloads(transaction, [mediaKey]);
};

const uploadPhoto = async (
  context: SyncContext,
  mediaKey: string,
): Promise<void> => {
  const { recordStore, fileStorage } = context;
  // A reset or a restored edit can queue a photo that only another device has.
  if (!(await fileStorage.exists(getPhotoPath(fileStorage, mediaKey)))) {
    await recordStore.write(transaction =>
      moveToDownloadQueue(transaction, mediaKey),
    );
    return;
  }
  const error = await uploadWithRetries(context, mediaKey);
  await recordStore.write(transaction =>
    storeUploadResult(transaction, mediaKey, error),
  );
};

export const uploadPendingPhotos = (context: SyncContext): Promise<void> =>
  processMediaQueue(context.recordStore, UPLOAD_QUEUE, mediaKey =>
    uploadPhoto(context, mediaKey),
  );
