import {
  isEntity,
  isKnownEnvelope,
  type Entity,
  type KnownEnvelope,
  type RecordEnvelope,
  type RecordVersion,
} from '@/types/records';
import { groupByKey, indexById } from '@/utils/collections';
import { isNewerVersion } from '@/utils/recordVersions';

import { putEnvelopes } from '../database/envelopes';
import { IN_JSON_ARRAY, isTableEmpty } from '../database/sql';
import { enqueueDownloads } from '../database/syncQueue';
import type { Transaction } from '../database/transaction';
import {
  storeUnknownRecords,
  supersedeUnknownRecords,
} from '../database/unknownRecords';

import { keepLosingVersions } from './replacedEdits';

type StoredVersion = RecordVersion & {
  id: string;
  /** Separated by spaces. Null unless the stored version is a queued edit. */
  ancestorChangeIds: string | null;
};

const getStoredVersions = async (
  transaction: Transaction,
  entity: Entity,
  envelopes: RecordEnvelope[],
): Promise<Map<string, StoredVersion>> =>
  indexById(
    await transaction.query<StoredVersion>(
      `SELECT record.id, updated_at AS updatedAt, change_id AS changeId,
         ancestor_change_ids AS ancestorChangeIds
       FROM ${entity} AS record
       LEFT JOIN sync_queue ON sync_queue.entity = ? AND sync_queue.id = record.id
       WHERE record.id ${IN_JSON_ARRAY}`,
      [entity, JSON.stringify(envelopes.map(({ id }) => id))],
    ),
  );

/** Whether `stored` is a queued edit that was made without knowledge of `pulled`. */
const isConflict = (pulled: RecordVersion, stored: StoredVersion): boolean =>
  stored.ancestorChangeIds !== null &&
  pulled.changeId !== stored.changeId &&
  !stored.ancestorChangeIds.split(' ').includes(pulled.changeId);

const classifyEnvelopes = (
  envelopes: RecordEnvelope[],
  storedVersions: Map<string, StoredVersion>,
) => {
  const conflicting: RecordEnvelope[] = [];
  const newer: RecordEnvelope[] = [];
  const equal: RecordEnvelope[] = [];
  for (const pulled of envelopes) {
    const stored = storedVersions.get(pulled.id);
    if (stored !== undefined && isConflict(pulled, stored)) {
      conflicting.push(pulled);
    }
    if (stored === undefined || isNewerVersion(pulled, stored)) {
      newer.push(pulled);
    } else if (!isNewerVersion(stored, pulled)) {
      equal.push(pulled);
    }
  }
  return { conflicting, newer, equal };
};

const storeEnvelopes = async (
  transaction: Transaction,
  entity: Entity,
  envelopes: RecordEnvelope[],
): Promise<void> => {
  const known: KnownEnvelope[] = [];
  const unknown: RecordEnvelope[] = [];
  for (const envelope of envelopes) {
    if (isKnownEnvelope(envelope)) {
      known.push(envelope);
    } else {
      unknown.push(envelope);
    }
  }
  await putEnvelopes(transaction, entity, known);
  await storeUnknownRecords(transaction, unknown);
};

const dequeueRecords = async (
  transaction: Transaction,
  entity: string,
  envelopes: RecordEnvelope[],
): Promise<void> => {
  if (await isTableEmpty(transaction, 'sync_queue')) {
    return;
  }
  await transaction.execute(
    `DELETE FROM sync_queue WHERE entity = ? AND id ${IN_JSON_ARRAY}`,
    [entity, JSON.stringify(envelopes.map(({ id }) => id))],
  );
  transaction.changedTables.add('sync_queue');
};

const listMediaKeys = (envelopes: RecordEnvelope[]): string[] =>
  envelopes.flatMap(envelope => envelope.mediaKeys);

const applyKnownEntity = async (
  transaction: Transaction,
  entity: Entity,
  envelopes: RecordEnvelope[],
): Promise<void> => {
  const { conflicting, newer, equal } = classifyEnvelopes(
    envelopes,
    await getStoredVersions(transaction, entity, envelopes),
  );
  await keepLosingVersions(transaction, entity, conflicting);
  await storeEnvelopes(transaction, entity, newer);
  await dequeueRecords(transaction, entity, [...newer, ...equal]);
  await enqueueDownloads(
    transaction,
    listMediaKeys([...newer, ...conflicting]),
  );
};

const applyUnknownEntity = async (
  transaction: Transaction,
  entity: string,
  envelopes: RecordEnvelope[],
): Promise<void> => {
  await storeUnknownRecords(transaction, envelopes);
  await dequeueRecords(transaction, entity, envelopes);
  await enqueueDownloads(transaction, listMediaKeys(envelopes));
};

/**
 * Stores the versions that are newer than the device's. A record leaves the queue only here,
 * when the server returns the queued version or a newer one.
 */
export const applyPulledRecords = async (
  transaction: Transaction,
  pulledEnvelopes: RecordEnvelope[],
): Promise<void> => {
  const envelopes = await supersedeUnknownRecords(transaction, pulledEnvelopes);
  const groups = groupByKey(envelopes, envelope => envelope.entity);
  for (const [entity, group] of groups) {
    if (isEntity(entity)) {
      await applyKnownEntity(transaction, entity, group);
    } else {
      await applyUnknownEntity(transaction, entity, group);
    }
  }
};
