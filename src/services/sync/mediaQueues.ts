import type { RecordStore } from '../database/recordStore';
import { queryIds } from '../database/sql';
import { LISTED_MEDIA_KEYS_QUERY } from '../files/unusedPhotoFiles';

const PENDING_CONDITIONS = {
  media_upload: `upload_state = 'pending'`,
  media_download: 'TRUE',
};

/** Returns the keys to transfer, after dequeuing those of photos that were deleted. */
export const collectPendingMediaKeys = async (
  recordStore: RecordStore,
  table: keyof typeof PENDING_CONDITIONS,
): Promise<string[]> => {
  const condition = PENDING_CONDITIONS[table];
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
    return queryIds(transaction, pendingKeysQuery);
  });
};
