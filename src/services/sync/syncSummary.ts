import type { SqlReader } from '@/types/sql';
import type { SyncSummary } from '@/types/sync';

import { getDeviceState } from '../database/deviceState';
import { queryRow } from '../database/sql';
import { VISIBLE_PHOTOS } from '../repositories/photos';

import { FAILED_ITEMS_QUERY } from './failedItems';

const VISIBLE_DOWNLOADS = `media_download CROSS JOIN ${VISIBLE_PHOTOS} USING (media_key)`;

export const getSyncSummary = async (
  reader: SqlReader,
): Promise<SyncSummary> => {
  const counts = await queryRow<Omit<SyncSummary, 'lastSyncAt'>>(
    reader,
    `SELECT
       (SELECT count(*) FROM sync_queue WHERE state = 'pending') AS pendingRecordCount,
       (SELECT count(*) FROM media_upload WHERE upload_state = 'pending') AS pendingUploadCount,
       (SELECT count(*) FROM media_download WHERE download_state = 'pending') AS pendingDownloadCount,
       (SELECT count(*) FROM ${VISIBLE_DOWNLOADS} WHERE download_state = 'failed') AS failedDownloadCount,
       (SELECT count(*) FROM ${VISIBLE_DOWNLOADS} WHERE download_state = 'missing') AS missingPhotoCount,
       (SELECT count(*) FROM (${FAILED_ITEMS_QUERY})) AS failedItemCount,
       (SELECT count(*) FROM replaced_edit) AS replacedEditCount`,
  );
  return { ...counts, lastSyncAt: await getDeviceState(reader, 'lastSyncAt') };
};
