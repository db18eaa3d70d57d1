import type { SqlReader } from '@/types/sql';
import type { SyncSummary } from '@/types/sync';

import { getDeviceState } from '../database/deviceState';
import { queryRow } from '../database/sql';

import { FAILED_ITEMS_QUERY } from './failedItems';

export const getSyncSummary = async (
  reader: SqlReader,
): Promise<SyncSummary> => {
  const counts = await queryRow<Omit<SyncSummary, 'lastSyncAt'>>(
    reader,
    `SELECT
       (SELECT count(*) FROM sync_queue WHERE state = 'pending') AS pendingRecordCount,
       (SELECT count(*) FROM media_upload WHERE upload_state = 'pending') AS pendingUploadCount,
       (SELECT count(*) FROM media_download) AS pendingDownloadCount,
       (SELECT count(*) FROM (${FAILED_ITEMS_QUERY})) AS failedItemCount,
       (SELECT count(*) FROM replaced_edit) AS replacedEditCount`,
  );
  return { ...counts, lastSyncAt: await getDeviceState(reader, 'lastSyncAt') };
};
