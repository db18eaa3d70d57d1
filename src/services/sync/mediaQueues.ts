import type { RecordStore } from '../database/recordStore';
import { queryIds } from '../database/sql';
import { LISTED_MEDIA_KEYS_QUERY } from '../files/unusedPhotoFiles';

import { processConcurrently } from './scheduling';

/** This many failures in a row mean that the server is down, not that one file is faulty. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

/** `condition` and `orderBy` are SQL on `table`. */
export type MediaQueue = {
  table: 'media_upload' | 'media_download';
  condition: string;
  orderBy: string;
  concurrency: number;
};

/** Returns the keys to transfer, after dequeuing those of photos that were deleted. */
const collectPendingMediaKeys = async (
  recordStore: RecordStore,
  { table, condition, orderBy }: MediaQueue,
): Promise<string[]> => {
  const pendingKeysQuery = `SELECT media_key AS id FROM ${table} WHERE ${condition}`;
  if (
    (await queryIds(recordStore, `${pendingKeysQuery} LIMIT 1`)).length === 0
  ) {
    return [];
  }

  return recordStore.write(async transaction => {
    // The indexed lookup in `photo` decides the usual case without a scan of every table.
    const dequeuedKeys = await queryIds(
      transaction,
      `DELETE FROM ${table}
       WHERE ${condition} AND iif(
         EXISTS (SELECT 1 FROM photo WHERE photo.media_key = ${table}.media_key),
         FALSE,
         media_key NOT IN (${LISTED_MEDIA_KEYS_QUERY})
       )
       RETURNING media_key AS id`,
    );
    if (dequeuedKeys.length > 0) {
      transaction.changedTables.add(table);
    }
    return queryIds(transaction, `${pendingKeysQuery} ORDER BY ${orderBy}`);
  });
};

/** Runs one pass over `queue`. A failed transfer rejects it only after the others have run. */
export const processMediaQueue = async (
  recordStore: RecordStore,
  queue: MediaQueue,
  transferPhoto: (mediaKey: string) => Promise<void>,
): Promise<void> =>
  processConcurrently(
    await collectPendingMediaKeys(recordStore, queue),
    queue.concurrency,
    transferPhoto,
    MAX_CONSECUTIVE_FAILURE_COUNT,
  );
