import { ApiError, type RejectedRecord } from '@/types/backend';
import { isEntity, type RecordEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { isPermanentFailure } from '@/utils/apiErrors';
import { groupByKey, splitIntoChunks } from '@/utils/collections';
import type { RecordKey } from '@/utils/recordKeys';

import { getDeviceState } from '../database/deviceState';
import { listEnvelopeRows } from '../database/envelopes';
import {
  listUnknownRows,
  parseEntityRow,
  type EntityRow,
} from '../database/unknownRecords';

import { markRecordsFailed } from './failedItems';
import { processConcurrently } from './scheduling';
import type { SyncContext } from './syncContext';

const MAX_BATCH_RECORD_COUNT = 500;
/** Far below the server's 2 MiB, so that concurrent batches meet the timeout at 1 Mbit/s. */
const MAX_BATCH_DATA_LENGTH = 300_000;
const CONCURRENT_PUSH_COUNT = 3;

export const hasPendingRecords = async (
  reader: SqlReader,
): Promise<boolean> => {
  const rows = await reader.query(
    `SELECT 1 FROM sync_queue WHERE state = 'pending' LIMIT 1`,
  );
  return rows.length > 0;
};

export const listPendingKeys = async (
  reader: SqlReader,
): Promise<RecordKey[]> => {
  const groups = await reader.query<{ entity: string; ids: string }>(
    `SELECT entity, json_group_array(id) AS ids FROM sync_queue
     WHERE state = 'pending' GROUP BY entity`,
  );
  return groups.flatMap(({ entity, ids }) =>
    JSON.parse(ids).map((id: string) => ({ entity, id })),
  );
};

/** A key has two rows when its latest version is unknown to this app. */
const listRows = async (
  reader: SqlReader,
  keys: RecordKey[],
): Promise<EntityRow[]> => {
  const rows = await listUnknownRows(
    reader,
    keys.map(key => key.id),
  );
  for (const [entity, group] of groupByKey(keys, key => key.entity)) {
    if (isEntity(entity)) {
      const ids = group.map(key => key.id);
      const entityRows = await listEnvelopeRows(reader, entity, ids);
      rows.push(...entityRows.map(row => ({ ...row, entity })));
    }
  }
  return rows;
};

/** A row above the length limit gets a batch of its own, so that it fails alone. */
const splitIntoBatches = (rows: EntityRow[]): EntityRow[][] => {
  const batches: EntityRow[][] = [];
  let dataLength = 0;
  for (const row of rows) {
    const batch = batches.at(-1);
    dataLength += row.data.length;
    if (
      batch !== undefined &&
      batch.length < MAX_BATCH_RECORD_COUNT &&
      dataLength <= MAX_BATCH_DATA_LENGTH
    ) {
      batch.push(row);
    } else {
      batches.push([row]);
      dataLength = row.data.length;
    }
  }
  return batches;
};

const sendBatch = async (
  { callApi, recordStore }: SyncContext,
  envelopes: RecordEnvelope[],
): Promise<RejectedRecord[]> => {
  const since = await getDeviceState(recordStore, 'syncCursor');
  try {
    return await callApi((api, options) =>
      api.pushRecords({ records: envelopes, since }, options),
    );
  } catch (error) {
    if (error instanceof ApiError && isPermanentFailure(error)) {
      const { code } = error;
      return envelopes.map(({ entity, id }) => ({ entity, id, code }));
    }
    throw error;
  }
};

/** Sends the current version of each record. All stay queued until a pull returns them. */
export const pushRecords = (
  context: SyncContext,
  keys: RecordKey[],
  onBatchSent: (recordCount: number) => void,
): Promise<void> => {
  const { recordStore } = context;
  const chunks = splitIntoChunks(keys, MAX_BATCH_RECORD_COUNT);

  return processConcurrently(chunks, CONCURRENT_PUSH_COUNT, async chunk => {
    for (const batch of splitIntoBatches(await listRows(recordStore, chunk))) {
      const envelopes = batch.map(parseEntityRow);
      const rejections = await sendBatch(context, envelopes);
      if (rejections.length > 0) {
        await recordStore.write(transaction =>
          markRecordsFailed(transaction, envelopes, rejections),
        );
      }
      onBatchSent(envelopes.length);
    }
  });
};
