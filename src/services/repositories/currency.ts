import type { DeviceLocale } from '@/types/platform';
import { CURRENCY_RECORD_ID } from '@/types/records/catalog';
import type { SqlReader } from '@/types/sql';
import { createId } from '@/utils/ids';

import { mergeRecords } from '../database/recordMerge';
import { getRecord } from '../database/recordQueries';
import { saveRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

/** Returns null until the user chooses a currency or enters an amount. */
export const getCurrencyCode = async (
  reader: SqlReader,
): Promise<string | null> => {
  const record = await getRecord(reader, 'currency', CURRENCY_RECORD_ID);
  return record?.code ?? null;
};

export const getEffectiveCurrencyCode = async (
  reader: SqlReader,
  locale: DeviceLocale,
): Promise<string> => (await getCurrencyCode(reader)) ?? locale.currencyCode;

export const saveCurrencyCode = (
  transaction: Transaction,
  code: string,
): Promise<void> =>
  saveRecord(transaction, 'currency', { id: CURRENCY_RECORD_ID, code });

export const hasAmounts = async (reader: SqlReader): Promise<boolean> => {
  const rows = await reader.query(
    `SELECT 1 FROM instrument WHERE coalesce(value_cents, purchase_price_cents) IS NOT NULL
     UNION ALL SELECT 1 FROM customization WHERE cost_cents IS NOT NULL
     UNION ALL SELECT 1 FROM wishlist_item WHERE target_price_cents IS NOT NULL
     LIMIT 1`,
  );
  return rows.length > 0;
};

/**
 * Stores `code` with the first amount, so that a change of region cannot relabel amounts.
 * At `updatedAt` 0 it loses to any currency that a user chose.
 */
export const storeDefaultCurrency = async (
  transaction: Transaction,
  code: string,
): Promise<void> => {
  if (
    (await getCurrencyCode(transaction)) !== null ||
    !(await hasAmounts(transaction))
  ) {
    return;
  }
  await mergeRecords(
    transaction,
    [
      {
        entity: 'currency',
        id: CURRENCY_RECORD_ID,
        updatedAt: 0,
        changeId: createId(),
        deleted: false,
        data: { code },
        mediaKeys: [],
      },
    ],
    { enqueue: true },
  );
};
