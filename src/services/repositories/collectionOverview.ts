import type {
  CollectionOverview,
  MatchTotals,
  StatusTotals,
} from '@/types/collection';
import type { Instrument, InstrumentFilter } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import { OTHER_TYPE } from '@/utils/builtInTypes';
import { hasConditions } from '@/utils/collection/filters';
import { indexById } from '@/utils/collections';

import { queryIds, queryRow } from '../database/sql';

import { calculateOwnedTotals } from './collectionTotals';
import { buildFilterCondition } from './instrumentFilter';
import { listInstrumentTypes } from './instrumentTypes';

type TypeCountRow = Pick<Instrument, 'typeId' | 'status'> & {
  itemCount: number;
};

const sumItemCounts = (rows: TypeCountRow[]): number =>
  rows.reduce((sum, row) => sum + row.itemCount, 0);

const hasOwnedInstrumentIn = async (
  reader: SqlReader,
  view: 'active_loan' | 'active_missing_report',
): Promise<boolean> => {
  const rows = await reader.query(
    `SELECT 1 FROM ${view}
     CROSS JOIN instrument ON instrument.id = instrument_id AND instrument.status = 'owned'
     LIMIT 1`,
  );
  return rows.length > 0;
};

export const getCollectionOverview = async (
  reader: SqlReader,
): Promise<CollectionOverview> => {
  const [rows, types, usedBrandIds, hasItemsOnLoan, hasMissingItems] =
    await Promise.all([
      reader.query<TypeCountRow>(
        `SELECT type_id AS typeId, status, count(*) AS itemCount
       FROM instrument WHERE type_id IS NOT NULL GROUP BY type_id, status`,
      ),
      listInstrumentTypes(reader),
      queryIds(
        reader,
        'SELECT id FROM brand WHERE EXISTS (SELECT 1 FROM instrument WHERE brand_id = brand.id)',
      ),
      hasOwnedInstrumentIn(reader, 'active_loan'),
      hasOwnedInstrumentIn(reader, 'active_missing_report'),
    ]);
  const collator = new Intl.Collator();
  const typesById = indexById(types);

  return {
    itemCount: sumItemCounts(rows),
    ownedCount: sumItemCounts(rows.filter(row => row.status === 'owned')),
    usedTypes: rows
      .map(({ typeId, ...row }) => ({
        ...row,
        type: typesById.get(typeId) ?? OTHER_TYPE,
      }))
      .sort((first, second) =>
        collator.compare(first.type.name, second.type.name),
      ),
    usedBrandIds,
    hasItemsOnLoan,
    hasMissingItems,
  };
};

const calculateStatusTotals = async (
  reader: SqlReader,
  filter: InstrumentFilter,
): Promise<StatusTotals> => {
  if (filter.status === 'owned' && !hasConditions(filter)) {
    const { itemCount, totalValueCents, pricedGainCents } =
      await calculateOwnedTotals(reader);
    return {
      itemCount,
      valueCents: totalValueCents,
      gainCents: pricedGainCents,
    };
  }
  const condition = await buildFilterCondition(reader, filter);
  return queryRow<StatusTotals>(
    reader,
    `SELECT count(*) AS itemCount,
            total(value_cents) AS valueCents,
            total(value_cents - purchase_price_cents) AS gainCents
     FROM instrument WHERE ${condition.sql}`,
    condition.parameters,
  );
};

export const calculateMatchTotals = async (
  reader: SqlReader,
  filter: InstrumentFilter,
): Promise<MatchTotals> => {
  const [owned, sold] = await Promise.all([
    calculateStatusTotals(reader, { ...filter, status: 'owned' }),
    calculateStatusTotals(reader, { ...filter, status: 'sold' }),
  ]);
  return { filter, owned, sold };
};
