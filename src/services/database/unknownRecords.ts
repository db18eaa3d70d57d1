import type { RecordEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { formatRecordKey, type RecordKey } from '@/utils/recordKeys';
import { isNewerVersion } from '@/utils/recordVersions';

import {
  ENVELOPE_COLUMNS,
  parseEnvelopeRow,
  serializeEnvelope,
  type EnvelopeRow,
} from './envelopes';
import { IN_JSON_ARRAY, isTableEmpty, replaceRows } from './sql';
import type { Transaction } from './transaction';

// `unknown_record` holds the pulled records that this version of the app cannot parse.

/** A row of a table that holds several entities. */
export type EntityRow = EnvelopeRow & { entity: string };

export const parseEntityRow = (row: EntityRow): RecordEnvelope =>
  parseEnvelopeRow(row.entity, row);

/** Returns the rows of any entity that have one of `ids`. */
export const listUnknownRows = async (
  reader: SqlReader,
  ids: string[],
): Promise<EntityRow[]> => {
  // The table is normally empty, and checking that is cheaper than binding a page of ids.
  if (await isTableEmpty(reader, 'unknown_record')) {
    return [];
  }
  return reader.query<EntityRow>(
    `SELECT * FROM unknown_record WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
};

/** Returns the stored versions by `formatRecordKey`. */
export const getUnknownEnvelopes = async (
  reader: SqlReader,
  keys: RecordKey[],
): Promise<Map<string, RecordEnvelope>> => {
  const rows = await listUnknownRows(
    reader,
    keys.map(key => key.id),
  );
  return new Map(rows.map(row => [formatRecordKey(row), parseEntityRow(row)]));
};

export const storeUnknownRecords = (
  transaction: Transaction,
  envelopes: RecordEnvelope[],
): Promise<void> =>
  replaceRows(
    transaction,
    'unknown_record',
    ['entity', ...ENVELOPE_COLUMNS],
    envelopes.map(envelope => [
      envelope.entity,
      ...serializeEnvelope(envelope),
    ]),
  );

export const deleteUnknownRecords = (
  transaction: Transaction,
  envelopes: RecordEnvelope[],
): Promise<void> =>
  transaction.execute(
    `DELETE FROM unknown_record
     WHERE (id, entity) IN (SELECT value ->> 'id', value ->> 'entity' FROM json_each(?))`,
    [JSON.stringify(envelopes.map(({ id, entity }) => ({ id, entity })))],
  );

/**
 * Returns the envelopes that no unknown record outranks,
 * and deletes the unknown records that they replace.
 */
export const supersedeUnknownRecords = async (
  transaction: Transaction,
  envelopes: RecordEnvelope[],
): Promise<RecordEnvelope[]> => {
  const unknownByKey = await getUnknownEnvelopes(transaction, envelopes);
  if (unknownByKey.size === 0) {
    return envelopes;
  }

  const currentEnvelopes = envelopes.filter(envelope => {
    const unknown = unknownByKey.get(formatRecordKey(envelope));
    return unknown === undefined || !isNewerVersion(unknown, envelope);
  });
  await deleteUnknownRecords(transaction, currentEnvelopes);
  return currentEnvelopes;
};
