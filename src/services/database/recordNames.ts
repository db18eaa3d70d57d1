import type { Entity, KnownEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { BUILT_IN_TUNINGS } from '@/utils/builtInTunings';
import { BUILT_IN_TYPES } from '@/utils/builtInTypes';
import { indexById } from '@/utils/collections';
import { formatRecordKey } from '@/utils/recordKeys';

import { getEnvelopesByKey } from './envelopes';
import { listRecordsById } from './recordQueries';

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
