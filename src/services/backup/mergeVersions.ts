import {
  isKnownEnvelope,
  type KnownEnvelope,
  type RecordEnvelope,
} from '@/types/records';
import { formatRecordKey } from '@/utils/recordKeys';
import { isNewerVersion } from '@/utils/recordVersions';

import { getEnvelopesByKey } from '../database/envelopes';
import { mergeRecords } from '../database/recordMerge';
import { replaceRows } from '../database/sql';
import type { Transaction } from '../database/transaction';
import {
  getUnknownEnvelopes,
  storeUnknownRecords,
  supersedeUnknownRecords,
} from '../database/unknownRecords';

// Only a version newer than all that the device holds is queued. The server ignores any other,
// so no pull would take it out of the queue.

export const mergeKnownRecords = async (
  transaction: Transaction,
  envelopes: KnownEnvelope[],
): Promise<void> => {
  const latest = new Set(await supersedeUnknownRecords(transaction, envelopes));
  await mergeRecords(
    transaction,
    envelopes.filter(envelope => latest.has(envelope)),
    { enqueue: true },
  );
  await mergeRecords(
    transaction,
    envelopes.filter(envelope => !latest.has(envelope)),
    { enqueue: false },
  );
};

/** `envelopes` were unknown to the exporting app. This version may understand some. */
export const mergeUnknownRecords = async (
  transaction: Transaction,
  envelopes: RecordEnvelope[],
): Promise<void> => {
  await mergeKnownRecords(transaction, envelopes.filter(isKnownEnvelope));

  const storedVersions = [
    await getEnvelopesByKey(transaction, envelopes),
    await getUnknownEnvelopes(transaction, envelopes),
  ];
  const newerEnvelopes = envelopes.filter(envelope =>
    storedVersions
      .map(versions => versions.get(formatRecordKey(envelope)))
      .every(
        stored => stored === undefined || isNewerVersion(envelope, stored),
      ),
  );
  await storeUnknownRecords(transaction, newerEnvelopes);
  await replaceRows(
    transaction,
    'sync_queue',
    ['entity', 'id'],
    newerEnvelopes.map(({ entity, id }) => [entity, id]),
  );
  transaction.changedTables.add('sync_queue');
};
