import { IN_JSON_ARRAY, queryIds } from '../database/sql';
import { enqueueUploads } from '../database/syncQueue';

import type { SyncContext } from './syncContext';

/** Queues the uploaded photos that the server no longer has. No cursor reveals their loss. */
export const requeueLostUploads = async ({
  callApi,
  recordStore,
}: SyncContext): Promise<void> => {
  const missingKeys = await callApi((api, options) =>
    api.listMissingMedia(options),
  );
  if (missingKeys.length === 0) {
    return;
  }
  await recordStore.write(async transaction => {
    const lostKeys = await queryIds(
      transaction,
      `SELECT media_key AS id FROM media_upload
       WHERE upload_state = 'uploaded' AND media_key ${IN_JSON_ARRAY}`,
      [JSON.stringify(missingKeys)],
    );
    await enqueueUploads(transaction, lostKeys);
  });
};
