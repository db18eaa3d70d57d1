import {
  isEntity,
  type Entity,
  type KnownEnvelope,
  type RecordData,
  type RecordEnvelope,
} from '@/types/records';
import type { SqlReader, SqlValue } from '@/types/sql';
import { groupByKey, indexById } from '@/utils/collections';
import { formatRecordKey, type RecordKey } from '@/utils/recordKeys';
import { normalizeSearchText } from '@/utils/searchText';

import { IN_JSON_ARRAY, replaceRows } from './sql';
import type { Transaction } from './transaction';

/** The first field is the record's name, so `search_text` also sorts by name. */
const SEARCH_FIELDS: { [E in Entity]?: (keyof RecordData<E>)[] } = {
  instrument: ['model', 'year', 'serial', 'color', 'notes'],
  brand: ['name'],
  tag: ['name'],
  location: ['name'],
  instrument_type: ['name'],
  tuning: ['name'],
  song_preset: ['songTitle'],
};

export const ENVELOPE_COLUMNS = [
  'id',
  'updated_at',
  'change_id',
  'deleted',
  'data',
  'media_keys',
];

export type EnvelopeRow = {
  id: string;
  updated_at: number;
  change_id: string;
  deleted: number;
  data: string;
  media_keys: string;
};

export const parseEnvelopeRow = <Name extends string>(
  entity: Name,
  row: EnvelopeRow,
): RecordEnvelope & { entity: Name } => ({
  entity,
  id: row.id,
  updatedAt: row.updated_at,
  changeId: row.change_id,
  deleted: row.deleted === 1,
  data: JSON.parse(row.data),
  mediaKeys: JSON.parse(row.media_keys),
});

/** Returns the values of `ENVELOPE_COLUMNS`. */
export const serializeEnvelope = (envelope: RecordEnvelope): SqlValue[] => [
  envelope.id,
  envelope.updatedAt,
  envelope.changeId,
  Number(envelope.deleted),
  JSON.stringify(envelope.data),
  JSON.stringify(envelope.mediaKeys),
];

const buildSearchText = ({ entity, data }: KnownEnvelope): string =>
  normalizeSearchText(
    (SEARCH_FIELDS[entity] ?? []).map(field => data[field]).join('\n'),
  );

export const listEnvelopeRows = (
  reader: SqlReader,
  entity: Entity,
  ids: string[],
): Promise<EnvelopeRow[]> =>
  reader.query<EnvelopeRow>(
    `SELECT ${ENVELOPE_COLUMNS.join()} FROM ${entity} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );

/** Returns the stored versions by id, tombstones included. */
export const getEnvelopes = async (
  reader: SqlReader,
  entity: Entity,
  ids: string[],
): Promise<Map<string, KnownEnvelope>> => {
  const rows = await listEnvelopeRows(reader, entity, ids);
  return indexById(rows.map(row => parseEnvelopeRow(entity, row)));
};

/** Returns the stored versions by `formatRecordKey`, tombstones included. */
export const getEnvelopesByKey = async (
  reader: SqlReader,
  keys: RecordKey[],
): Promise<Map<string, KnownEnvelope>> => {
  const envelopesByKey = new Map<string, KnownEnvelope>();
  for (const [entity, group] of groupByKey(keys, key => key.entity)) {
    if (isEntity(entity)) {
      const ids = group.map(key => key.id);
      const envelopes = await getEnvelopes(reader, entity, ids);
      envelopes.forEach(envelope =>
        envelopesByKey.set(formatRecordKey(envelope), envelope),
      );
    }
  }
  return envelopesByKey;
};

/** Stores `envelopes` as they are, without comparing versions or queueing. */
export const putEnvelopes = async (
  transaction: Transaction,
  entity: Entity,
  envelopes: KnownEnvelope[],
): Promise<void> => {
  if (envelopes.length === 0) {
    return;
  }
  await replaceRows(
    transaction,
    entity,
    [...ENVELOPE_COLUMNS, 'search_text'],
    envelopes.map(envelope => [
      ...serializeEnvelope(envelope),
      buildSearchText(envelope),
    ]),
  );
  transaction.changedTables.add(entity);
};
