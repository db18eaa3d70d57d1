import type { LiveRecord } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { isSameJson } from '@/utils/changes';
import { toMonth } from '@/utils/dates';

import { getDeviceState, setDeviceState } from '../database/deviceState';
import { listRecords } from '../database/recordQueries';
import { saveRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { calculateOwnedTotals } from './collectionTotals';

const ZERO_TOTALS = { totalValueCents: 0, totalCostCents: 0 };

/** Returns the snapshots from the oldest month to the newest. */
export const listValueSnapshots = (
  reader: SqlReader,
): Promise<LiveRecord<'value_snapshot'>[]> =>
  listRecords(reader, 'value_snapshot');

/**
 * Writes this month's snapshot when this device's totals changed since the last check.
 * Comparing with the synced snapshot instead would make two devices overwrite each other in a loop.
 */
export const refreshValueSnapshot = async (
  transaction: Transaction,
): Promise<void> => {
  const { totalValueCents, totalCostCents } =
    await calculateOwnedTotals(transaction);
  const totals = { totalValueCents, totalCostCents };
  const checkedTotals = await getDeviceState(transaction, 'checkedTotals');
  if (isSameJson(totals, checkedTotals ?? ZERO_TOTALS)) {
    return;
  }

  await setDeviceState(transaction, 'checkedTotals', totals);
  await saveRecord(transaction, 'value_snapshot', {
    id: toMonth(transaction.today),
    ...totals,
  });
};
