import type { RejectedRecord } from '@/types/backend';
import type { RecordEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import type { FailedItem } from '@/types/sync';
import { formatRecordKey, type RecordKey } from '@/utils/recordKeys';

import { getEnvelopesByKey } from '../database/envelopes';
import { findRecordNames } from '../database/recordNames';
import type { Transaction } from '../database/transaction';
import { VISIBLE_PHOTOS } from '../repositories/photos';

/** Skips a record that was edited during the request, because its new version was not sent. */
export const markRecordsFailed = async (
  transaction: Transaction,
  sentEnvelopes: RecordEnvelope[],
  rejections: RejectedRecord[],
): Promise<void> => {
  const storedEnvelopes = await getEnvelopesByKey(transaction, rejections);
  const isUnchanged = (sent: RecordEnvelope) => {
    const stored = storedEnvelopes.get(formatRecordKey(sent));
    return stored === undefined || stored.changeId === sent.changeId;
  };
  const unchangedKeys = new Set(
    sentEnvelopes.filter(isUnchanged).map(formatRecordKey),
  );
  const failures = rejections.filter(rejection =>
    unchangedKeys.has(formatRecordKey(rejection)),
  );
  await transaction.execute(
    `UPDATE sync_queue SET state = 'failed', error_code = failure.value ->> 'code'
     FROM json_each(?) AS failure
     WHERE entity = failure.value ->> 'entity' AND sync_queue.id = failure.value ->> 'id'`,
    [JSON.stringify(failures)],
  );
  transaction.changedTables.add('sync_queue');
};

export const requeueFailedItems = async (
  transaction: Transaction,
): Promise<void> => {
  await transaction.execute(
    `UPDATE sync_queue SET state = 'pending', error_code = NULL WHERE state = 'failed'`,
  );
  await transaction.execute(
    `UPDATE media_upload SET upload_state = 'pending', error_code = NULL
     WHERE upload_state = 'failed'`,
  );
  transaction.changedTables.add('sync_queue').add('media_upload');
};

export const hasUploadFailed = async (
  reader: SqlReader,
  mediaKey: string,
): Promise<boolean> => {
  const rows = await reader.query(
    `SELECT 1 FROM media_upload WHERE media_key = ? AND upload_state = 'failed'`,
    [mediaKey],
  );
  return rows.length > 0;
};

/** Selects the failed records, and the visible photos whose file failed to upload. */
export const FAILED_ITEMS_QUERY = `
  SELECT entity, id, min(error_code) AS errorCode FROM (
    SELECT entity, id, error_code FROM sync_queue WHERE state = 'failed'
    UNION ALL
    SELECT 'photo', id, error_code FROM media_upload CROSS JOIN ${VISIBLE_PHOTOS} USING (media_key)
    WHERE upload_state = 'failed'
  ) GROUP BY entity, id`;

export const listFailedItems = async (
  reader: SqlReader,
  limit: number,
): Promise<FailedItem[]> => {
  const rows = await reader.query<RecordKey & { errorCode: string }>(
    `${FAILED_ITEMS_QUERY} LIMIT ?`,
    [limit],
  );
  const envelopes = await getEnvelopesByKey(reader, rows);
  const names = await findRecordNames(reader, [...envelopes.values()]);
  return rows.map(row => {
    const key = formatRecordKey(row);
    const { entity, errorCode } = row;
    return { key, entity, errorCode, name: names.get(key) ?? null };
  });
};
