import type { InstrumentSummary } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import type { SalesTotals, ValueOverview } from '@/types/value';
import { DEFAULT_FILTER } from '@/utils/instruments';

import { queryIds, queryRow } from '../database/sql';

import { calculateTotals } from './instrumentSearch';
import { listInstrumentSummaries } from './instrumentSummaries';
import { listValueSnapshots } from './valueSnapshots';

const RANKED_ITEM_COUNT = 3;

const AMOUNT_EXPRESSIONS = {
  gain: 'value_cents - purchase_price_cents',
  loss: 'purchase_price_cents - value_cents',
};

const rankInstruments = async (
  reader: SqlReader,
  amount: keyof typeof AMOUNT_EXPRESSIONS,
): Promise<InstrumentSummary[]> => {
  const expression = AMOUNT_EXPRESSIONS[amount];
  const ids = await queryIds(
    reader,
    `SELECT id FROM instrument
     WHERE status = 'owned' AND ${expression} > 0
     ORDER BY ${expression} DESC, id
     LIMIT ?`,
    [RANKED_ITEM_COUNT],
  );
  return listInstrumentSummaries(reader, ids);
};

const calculateSalesTotals = (reader: SqlReader): Promise<SalesTotals> =>
  queryRow<SalesTotals>(
    reader,
    `SELECT count(*) AS itemCount,
            total(value_cents) AS proceedsCents,
            count(*) FILTER (WHERE purchase_price_cents IS NULL) AS unpricedItemCount,
            total(value_cents) FILTER (WHERE purchase_price_cents IS NOT NULL) AS pricedProceedsCents,
            total(purchase_price_cents) AS costCents
     FROM instrument WHERE status = 'sold' AND value_cents IS NOT NULL`,
  );

export const getValueOverview = async (
  reader: SqlReader,
): Promise<ValueOverview> => {
  const [totals, missing, sales, snapshots, biggestGains, biggestLosses] =
    await Promise.all([
      calculateTotals(reader, DEFAULT_FILTER),
      calculateTotals(reader, { ...DEFAULT_FILTER, missingOnly: true }),
      calculateSalesTotals(reader),
      listValueSnapshots(reader),
      rankInstruments(reader, 'gain'),
      rankInstruments(reader, 'loss'),
    ]);
  return { totals, missing, sales, snapshots, biggestGains, biggestLosses };
};
