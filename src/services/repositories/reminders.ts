import type { Reminder, ReminderCounts, ReminderKind } from '@/types/custody';
import type { SqlReader } from '@/types/sql';
import { indexById, removeDuplicates } from '@/utils/collections';
import {
  getBatteryCutoffDate,
  getValueCutoffTime,
} from '@/utils/custody/reminderCutoffs';
import { toCalendarDate } from '@/utils/dates';

import { queryRow } from '../database/sql';

import { listInstrumentSummaries } from './instrumentSummaries';

/** Missing gear can be neither returned nor given a battery, but its value still counts. */
const IS_OWNED_AND_NOT_MISSING = `instrument.status = 'owned' AND NOT EXISTS (
  SELECT 1 FROM active_missing_report WHERE instrument_id = instrument.id
)`;

// CROSS JOIN makes SQLite scan the small table, and look up each instrument by id.
const OVERDUE_LOANS = `
  SELECT instrument.id AS instrumentId, loan.id AS recordId, min(loan.due_date) AS since,
         loan.data ->> '$.borrower' AS borrower
  FROM active_loan AS loan
  CROSS JOIN instrument ON instrument.id = loan.instrument_id
  WHERE loan.due_date < ? AND ${IS_OWNED_AND_NOT_MISSING}
  GROUP BY instrument.id`;

const DUE_BATTERIES = `
  SELECT instrument.id, battery.id, battery.changed_date, NULL
  FROM battery
  CROSS JOIN instrument ON instrument.id = battery.id
  WHERE battery.changed_date <= ? AND ${IS_OWNED_AND_NOT_MISSING}`;

const STALE_VALUES = `
  SELECT id, id, estimated_value_updated_at, NULL
  FROM instrument
  WHERE status = 'owned' AND estimated_value_updated_at < ?`;

/** In the order of the three queries above. */
const getCutoffs = (today: string) => [
  today,
  getBatteryCutoffDate(today),
  getValueCutoffTime(today),
];

type ReminderRow = Pick<Reminder, 'recordId' | 'borrower'> & {
  kind: ReminderKind;
  instrumentId: string;
  /** A calendar date, or epoch milliseconds for a value. */
  since: string | number;
};

export const countReminders = (
  reader: SqlReader,
  today: string,
): Promise<ReminderCounts> =>
  queryRow(
    reader,
    `SELECT (SELECT count(*) FROM (${OVERDUE_LOANS})) AS loan,
            (SELECT count(*) FROM (${DUE_BATTERIES})) AS battery,
            (SELECT count(*) FROM (${STALE_VALUES})) AS value`,
    getCutoffs(today),
  );

/** Returns loans, then batteries, then values, each oldest first. */
export const listReminders = async (
  reader: SqlReader,
  today: string,
  limit: number,
): Promise<Reminder[]> => {
  const rows = await reader.query<ReminderRow>(
    `SELECT 1 AS urgency, 'loan' AS kind, * FROM (${OVERDUE_LOANS})
     UNION ALL SELECT 2, 'battery', * FROM (${DUE_BATTERIES})
     UNION ALL SELECT 3, 'value', * FROM (${STALE_VALUES})
     ORDER BY urgency, since, instrumentId
     LIMIT ?`,
    [...getCutoffs(today), limit],
  );
  const instrumentIds = removeDuplicates(rows.map(row => row.instrumentId));
  const instrumentsById = indexById(
    await listInstrumentSummaries(reader, instrumentIds),
  );

  return rows.flatMap(({ kind, instrumentId, recordId, since, borrower }) => {
    const id = `${kind}:${instrumentId}`;
    const date = typeof since === 'number' ? toCalendarDate(since) : since;
    const instrument = instrumentsById.get(instrumentId);
    return instrument ? { id, kind, recordId, date, borrower, instrument } : [];
  });
};
