import { millisecondsInDay } from 'date-fns/constants';

import type { Entity } from '@/types/records';

import { deleteRecords } from '../database/recordWrites';
import { IN_JSON_ARRAY, queryIds } from '../database/sql';
import type { Transaction } from '../database/transaction';

/** Until then, a later edit on another device can restore the instrument with its history. */
const RETENTION_MS = 30 * millisecondsInDay;

/** Song presets are absent: they stay, and show that the instrument was removed. */
const CHILD_ENTITIES: Entity[] = [
  'photo',
  'string_set',
  'pickup',
  'battery',
  'customization',
  'valuation',
  'loan',
  'missing_report',
];

/** Tombstones the photos and history of instruments deleted more than 30 days ago. */
export const purgeDeletedInstruments = async (
  transaction: Transaction,
): Promise<void> => {
  // Only a tombstone has no status, and `status` is indexed.
  const instrumentIds = await queryIds(
    transaction,
    'SELECT id FROM instrument WHERE status IS NULL AND updated_at < ?',
    [transaction.now - RETENTION_MS],
  );
  if (instrumentIds.length === 0) {
    return;
  }

  for (const entity of CHILD_ENTITIES) {
    const childIds = await queryIds(
      transaction,
      `SELECT id FROM ${entity} WHERE instrument_id ${IN_JSON_ARRAY}`,
      [JSON.stringify(instrumentIds)],
    );
    await deleteRecords(transaction, entity, childIds);
  }
  await deleteRecords(transaction, 'sort_order', instrumentIds);
};
