import type { CollectionTotals } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';

import { queryRow } from '../database/sql';

const TOTALS_COLUMNS = `
  count(*) AS itemCount,
  total(value_cents) AS totalValueCents,
  total(purchase_price_cents) AS totalCostCents,
  count(value_cents) AS valuedItemCount,
  count(value_cents) FILTER (WHERE purchase_price_cents IS NULL) AS unpricedItemCount,
  total(value_cents - purchase_price_cents) AS pricedGainCents`;

export const calculateOwnedTotals = (
  reader: SqlReader,
): Promise<CollectionTotals> =>
  queryRow(
    reader,
    `SELECT ${TOTALS_COLUMNS}
     FROM instrument INDEXED BY owned_instrument_by_gain WHERE status = 'owned'`,
  );

/** Covers the owned instruments that are reported lost or stolen. */
export const calculateMissingTotals = (
  reader: SqlReader,
): Promise<CollectionTotals> =>
  queryRow(
    reader,
    `SELECT ${TOTALS_COLUMNS}
     FROM (SELECT DISTINCT instrument_id FROM active_missing_report)
     CROSS JOIN instrument ON instrument.id = instrument_id AND status = 'owned'`,
  );
