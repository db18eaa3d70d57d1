import type { InstrumentSummary } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import type { SalesTotals, ValueOverview } from '@/types/value';

import { queryIds, queryRow } from '../database/sql';

import {
  calculateMissingTotals,
  calculateOwnedTotals,
} from './collectionTotals';
import { listInstrumentSummaries } from './instrumentSummaries';
import { listValueSnapshots } from './valueSnapshots';

const RANKED_ITEM_COUNT = 3;

const GAIN = 'value_cents - purchase_price_cents';

const RANKINGS = {
  gain: { condition: `${GAIN} > 0`, order: `${GAIN} DESC` },
  loss: { condition: `${GAIN} < 0`, order: `${GAIN} ASC` },
};

const rankInstruments = async (
  reader: SqlReader,
  ranking: keyof typeof RANKINGS,
): Promise<InstrumentSummary[]> => {
  const { condition, order } = RANKINGS[ranking];
  const ids = await queryIds(
    reader,
    `SELECT id FROM instrument INDEXED BY owned_instrument_by_gain
     WHERE status = 'owned' AND ${condition}
     ORDER BY ${order}, id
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
      calculateOwnedTotals(reader),
      calculateMissingTotals(reader),
      calculateSalesTotals(reader),
      listValueSnapshots(reader),
      rankInstruments(reader, 'gain'),
      rankInstruments(reader, 'loss'),
    ]);
  return { totals, missing, sales, snapshots, biggestGains, biggestLosses };
};
