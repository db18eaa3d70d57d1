import { ENTITIES } from '@/types/records';

import { setDeviceState } from '../database/deviceState';
import { queryIds } from '../database/sql';
import { enqueueUploads } from '../database/syncQueue';
import type { Transaction } from '../database/transaction';
import { LISTED_MEDIA_KEYS_QUERY } from '../files/unusedPhotoFiles';

import { requeueFailedItems } from './failedItems';

/** Assumes that the server has nothing: clears the cursor and queues every record and photo. */
export const resetSyncState = async (
  transaction: Transaction,
): Promise<void> => {
  await setDeviceState(transaction, 'syncCursor', null);
  for (const entity of ENTITIES) {
    await transaction.execute(
      `INSERT OR IGNORE INTO sync_queue (entity, id) SELECT ?, id FROM ${entity}`,
      [entity],
    );
  }
  await transaction.execute(
    'INSERT OR IGNORE INTO sync_queue (entity, id) SELECT entity, id FROM unknown_record',
  );
  await requeueFailedItems(transaction);
  await enqueueUploads(
    transaction,
    await queryIds(transaction, LISTED_MEDIA_KEYS_QUERY),
  );
};
