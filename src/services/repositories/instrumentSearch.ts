import type { InstrumentFilter, InstrumentSort } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';

import { queryIds } from '../database/sql';

import { buildFilterCondition } from './instrumentFilter';

type InstrumentSearch = {
  filter: InstrumentFilter;
  sort: InstrumentSort;
  page?: { limit: number; offset: number };
};

const ALL_ROWS = { limit: -1, offset: 0 };

const SORT_EXPRESSIONS: Record<InstrumentSort['field'], string> = {
  name: 'instrument.sort_name',
  purchaseDate: 'instrument.purchase_date',
  value: 'instrument.value_cents',
  rating: 'nullif(instrument.rating, 0)',
};

/** Instruments that lack the sorted field come last in both directions. Ties go by name. */
export const searchInstrumentIds = async (
  reader: SqlReader,
  { filter, sort, page = ALL_ROWS }: InstrumentSearch,
): Promise<string[]> => {
  const condition = await buildFilterCondition(reader, filter);
  const direction = sort.direction === 'ascending' ? 'ASC' : 'DESC';
  // Repeating the name would make SQLite sort rows that its index already orders.
  const tieBreakers =
    sort.field === 'name'
      ? 'instrument.id'
      : `${SORT_EXPRESSIONS.name}, instrument.id`;
  return queryIds(
    reader,
    `SELECT instrument.id FROM instrument
     WHERE ${condition.sql}
     ORDER BY ${SORT_EXPRESSIONS[sort.field]} ${direction} NULLS LAST, ${tieBreakers}
     LIMIT ? OFFSET ?`,
    [...condition.parameters, page.limit, page.offset],
  );
};
