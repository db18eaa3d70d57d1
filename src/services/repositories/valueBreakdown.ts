import type { SqlReader } from '@/types/sql';
import type {
  BreakdownDimension,
  BreakdownEntry,
  BreakdownGroup,
} from '@/types/value';
import { OTHER_TYPE } from '@/utils/builtInTypes';
import { groupByKey } from '@/utils/collections';

import { listInstrumentTypes } from './instrumentTypes';
import { listLabels, mergeEqualNames } from './labels';

type Subtotal = { id: string | null; itemCount: number; valueCents: number };

const FILTER_FIELDS = {
  type: 'typeIds',
  brand: 'brandIds',
  location: 'locationIds',
} as const;

/** For an empty reference, or one to a deleted record. */
const FALLBACK_GROUPS: Record<BreakdownDimension, BreakdownGroup> = {
  type: {
    key: OTHER_TYPE.id,
    name: OTHER_TYPE.name,
    filter: { typeIds: [OTHER_TYPE.id] },
  },
  brand: { key: 'no-brand', name: 'No brand', filter: { brandIds: [null] } },
  location: {
    key: 'no-location',
    name: 'No location',
    filter: { locationIds: [null] },
  },
};

const indexGroupsByRecordId = async (
  reader: SqlReader,
  dimension: BreakdownDimension,
): Promise<Map<string | null, BreakdownGroup>> => {
  const labels =
    dimension === 'type'
      ? mergeEqualNames(await listInstrumentTypes(reader))
      : await listLabels(reader, dimension);
  return new Map(
    labels.flatMap(({ id: key, ids, name }) => {
      const group = { key, name, filter: { [FILTER_FIELDS[dimension]]: ids } };
      return ids.map(id => [id, group]);
    }),
  );
};

/** Returns the groups that contain an owned instrument, from the most valuable. */
export const listValueBreakdown = async (
  reader: SqlReader,
  dimension: BreakdownDimension,
): Promise<BreakdownEntry[]> => {
  const [groupsByRecordId, subtotals] = await Promise.all([
    indexGroupsByRecordId(reader, dimension),
    reader.query<Subtotal>(
      `SELECT ${dimension}_id AS id, count(*) AS itemCount, total(value_cents) AS valueCents
       FROM instrument INDEXED BY instrument_by_${dimension}
       WHERE status = 'owned' GROUP BY ${dimension}_id`,
    ),
  ]);
  const entries = subtotals.map(({ id, ...amounts }) => ({
    ...(groupsByRecordId.get(id) ?? FALLBACK_GROUPS[dimension]),
    ...amounts,
  }));

  return [...groupByKey(entries, entry => entry.key).values()]
    .map(parts =>
      parts.reduce((sum, part) => ({
        ...sum,
        itemCount: sum.itemCount + part.itemCount,
        valueCents: sum.valueCents + part.valueCents,
      })),
    )
    .sort(
      (first, second) =>
        second.valueCents - first.valueCents ||
        second.itemCount - first.itemCount,
    );
};
