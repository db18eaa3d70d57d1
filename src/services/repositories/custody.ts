import type { Custody, Loan } from '@/types/custody';
import type { SqlReader } from '@/types/sql';
import { getLaterDate } from '@/utils/dates';

import { listRecords } from '../database/recordQueries';
import { updateRecords } from '../database/recordWrites';
import { queryIds } from '../database/sql';
import type { Transaction } from '../database/transaction';

import { mergeEqualNames } from './labels';

export const getCustody = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<Custody> => {
  const filter = { where: 'instrument_id = ?', parameters: [instrumentId] };
  const [loans, missingReports] = await Promise.all([
    listRecords(reader, 'loan', {
      ...filter,
      orderBy: 'lent_date DESC, created_at DESC, id DESC',
    }),
    listRecords(reader, 'missing_report', {
      ...filter,
      orderBy: 'date DESC, created_at DESC, id DESC',
    }),
  ]);
  return { loans, missingReports };
};

/** Returns each earlier borrower of `kind` once, most recent first. */
export const listBorrowers = async (
  reader: SqlReader,
  kind: Loan['kind'],
): Promise<string[]> => {
  const rows = await reader.query<{ id: string; name: string }>(
    `SELECT id, data ->> '$.borrower' AS name FROM loan
     WHERE kind = ?
     GROUP BY name
     ORDER BY max(lent_date) DESC, max(created_at) DESC`,
    [kind],
  );
  return mergeEqualNames(rows).map(borrower => borrower.name);
};

// An entry from another time zone can start after today, and must not end before its start.

/** Ends every open loan, since two devices can each add one. */
export const endLoans = async (
  transaction: Transaction,
  instrumentId: string,
): Promise<void> => {
  const ids = await queryIds(
    transaction,
    'SELECT id FROM active_loan WHERE instrument_id = ?',
    [instrumentId],
  );
  await updateRecords(transaction, 'loan', ids, ({ lentDate }) => ({
    returnedDate: getLaterDate(lentDate, transaction.today),
  }));
};

/** Ends every open report, since two devices can each add one. */
export const endMissingReports = async (
  transaction: Transaction,
  instrumentId: string,
): Promise<void> => {
  const ids = await queryIds(
    transaction,
    'SELECT id FROM active_missing_report WHERE instrument_id = ?',
    [instrumentId],
  );
  await updateRecords(transaction, 'missing_report', ids, ({ date }) => ({
    recoveredDate: getLaterDate(date, transaction.today),
  }));
};
