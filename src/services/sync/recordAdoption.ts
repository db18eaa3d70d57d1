import { ENTITIES, isKnownEnvelope } from '@/types/records';

import { setDeviceState } from '../database/deviceState';
import { mergeRecords } from '../database/recordMerge';
import { IN_JSON_ARRAY } from '../database/sql';
import type { Transaction } from '../database/transaction';
import {
  deleteUnknownRecords,
  parseEntityRow,
  type EntityRow,
} from '../database/unknownRecords';

import { applyPulledRecords } from './pulledRecords';

/**
 * An edit of a record whose latest version is unknown conflicts with that version.
 * No pull returns it again, so it is applied from the device's copy.
 */
export const resolveUnknownConflicts = async (
  transaction: Transaction,
): Promise<void> => {
  // `CROSS JOIN` makes SQLite start from `unknown_record`, which is normally empty.
  const rows = await transaction.query<EntityRow>(
    `SELECT unknown_record.* FROM unknown_record CROSS JOIN sync_queue USING (entity, id)
     WHERE ancestor_change_ids IS NOT NULL`,
  );
  await applyPulledRecords(transaction, rows.map(parseEntityRow));
};

/** Moves the unknown records that an app update made readable into their entities' tables. */
export const adoptUnknownRecords = async (
  transaction: Transaction,
): Promise<void> => {
  await resolveUnknownConflicts(transaction);
  const rows = await transaction.query<EntityRow>(
    `SELECT * FROM unknown_record WHERE entity ${IN_JSON_ARRAY}`,
    [JSON.stringify(ENTITIES)],
  );
  const envelopes = rows.map(parseEntityRow).filter(isKnownEnvelope);
  if (envelopes.length > 0) {
    await mergeRecords(transaction, envelopes, { enqueue: false });
    await deleteUnknownRecords(transaction, envelopes);
  }
  if (transaction.changedTables.has('instrument')) {
    await setDeviceState(transaction, 'hasPulledInstruments', true);
  }
};
