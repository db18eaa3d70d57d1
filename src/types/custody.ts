import type { InstrumentSummary } from './instruments';
import type { LiveRecord } from './records';

export type CustodyEntity = 'loan' | 'missing_report';

export type Loan = LiveRecord<'loan'>;
export type MissingReport = LiveRecord<'missing_report'>;

/** Each list is newest first. */
export type Custody = { loans: Loan[]; missingReports: MissingReport[] };

export type CustodyEditorData<E extends CustodyEntity> = {
  instrument: InstrumentSummary;
  /** Null when the editor creates an entry. */
  entry: LiveRecord<E> | null;
};

export type ReminderKind = 'loan' | 'battery' | 'value';

export type ReminderCounts = Record<ReminderKind, number>;

/** One row of "Needs attention". */
export type Reminder = {
  id: string;
  kind: ReminderKind;
  /** The id of the loan, battery or instrument that the reminder is about. */
  recordId: string;
  /** When the loan was due, the battery was changed or the value was updated. */
  date: string;
  /** Set for a loan. */
  borrower: string | null;
  instrument: InstrumentSummary;
};
