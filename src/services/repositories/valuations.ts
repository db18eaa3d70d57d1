import type { EntryFields, Valuation } from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { isSameJson } from '@/utils/changes';
import { toLocalDate } from '@/utils/dates';

import { listRecords } from '../database/recordQueries';
import { deleteRecords, updateRecords } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { saveEntry } from './historyEntries';

/** Returns the instrument's valuations, newest first. */
export const listValuations = (
  reader: SqlReader,
  instrumentId: string,
): Promise<Valuation[]> =>
  listRecords(reader, 'valuation', {
    where: 'instrument_id = ?',
    parameters: [instrumentId],
    orderBy: 'date DESC, created_at DESC, id DESC',
  });

const toEstimate = (valuation: Valuation | undefined) => ({
  estimatedValueCents: valuation?.valueCents ?? null,
  // The record schema rejects the negative timestamp of a date before 1970.
  estimatedValueUpdatedAt: valuation
    ? Math.max(toLocalDate(valuation.date).getTime(), 0)
    : null,
});

/**
 * Runs `write`, and copies the latest valuation to the instrument's estimate if `write`
 * changed it. An estimate that the user cleared stays empty.
 */
const writeValuations = async (
  transaction: Transaction,
  instrumentId: string,
  write: () => Promise<unknown>,
): Promise<void> => {
  const [latestBefore] = await listValuations(transaction, instrumentId);
  await write();
  const [latestAfter] = await listValuations(transaction, instrumentId);
  if (!isSameJson(latestBefore, latestAfter)) {
    await updateRecords(
      transaction,
      'instrument',
      [instrumentId],
      ({ estimatedValueCents }) =>
        estimatedValueCents === null ? {} : toEstimate(latestAfter),
    );
  }
};

export const updateValuation = (
  transaction: Transaction,
  initial: Valuation,
  fields: EntryFields<'valuation'>,
): Promise<void> =>
  writeValuations(transaction, initial.instrumentId, () =>
    saveEntry(transaction, 'valuation', {
      instrumentId: initial.instrumentId,
      initial,
      fields,
    }),
  );

export const deleteValuation = (
  transaction: Transaction,
  { id, instrumentId }: Valuation,
): Promise<void> =>
  writeValuations(transaction, instrumentId, () =>
    deleteRecords(transaction, 'valuation', [id]),
  );
