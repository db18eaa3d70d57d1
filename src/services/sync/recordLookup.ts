import { isEntity, type Entity, type KnownEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { formatRecordKey, type RecordKey } from '@/utils/account/recordKeys';
import { BUILT_IN_TUNINGS } from '@/utils/builtInTunings';
import { BUILT_IN_TYPES } from '@/utils/builtInTypes';
import { groupByKey, indexById } from '@/utils/collections';

import { getEnvelopes } from '../database/envelopes';
import { listRecordsById } from '../database/recordQueries';

const NAME_FIELDS = ['name', 'title', 'songTitle', 'model'];

export const REFERENCED_ENTITIES: Entity[] = [
  'brand',
  'tag',
  'location',
  'instrument_type',
  'tuning',
  'instrument',
  'wishlist',
];

const isNonEmptyString = (value: unknown): value is string =>
  typeof value === 'string' && value !== '';

const findOwnName = ({ data }: KnownEnvelope): string | undefined =>
  NAME_FIELDS.map(field => data[field]).find(isNonEmptyString);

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

/** Returns, by `formatRecordKey`, each record's own name or else the model of its instrument. */
export const findRecordNames = async (
  reader: SqlReader,
  envelopes: KnownEnvelope[],
): Promise<Map<string, string>> => {
  const instrumentIds = envelopes
    .map(({ data }) => data.instrumentId)
    .filter(isNonEmptyString);
  const instruments = indexById(
    await listRecordsById(reader, 'instrument', instrumentIds),
  );

  const names = new Map<string, string>();
  for (const envelope of envelopes) {
    const name =
      findOwnName(envelope) ??
      instruments.get(String(envelope.data.instrumentId))?.model;
    if (name !== undefined) {
      names.set(formatRecordKey(envelope), name);
    }
  }
  return names;
};

/** Returns, by id, the names of the records and built-ins that `envelopes` can refer to. */
export const findReferenceNames = async (
  reader: SqlReader,
  envelopes: KnownEnvelope[],
): Promise<Map<string, string>> => {
  const candidateIds = envelopes
    .flatMap(({ data }) => Object.values(data).flat())
    .filter(isNonEmptyString);
  const referencedEnvelopes = await getEnvelopesByKey(
    reader,
    REFERENCED_ENTITIES.flatMap(entity =>
      candidateIds.map(id => ({ entity, id })),
    ),
  );

  const builtIns = [...BUILT_IN_TYPES, ...BUILT_IN_TUNINGS];
  const names = new Map(builtIns.map(({ id, name }) => [id, name]));
  referencedEnvelopes.forEach(envelope =>
    names.set(envelope.id, findOwnName(envelope) ?? ''),
  );
  return names;
};
