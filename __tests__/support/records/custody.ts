import { createRecord } from '@/services/database/recordWrites';
import type { RecordData } from '@/types/records';

import type { TestServices } from '../app/createTestServices';

/** Returns the id of the new loan, by default an open one of `guitar`. */
export const insertLoan = (
  { recordStore }: Pick<TestServices, 'recordStore'>,
  overrides: Partial<RecordData<'loan'>> = {},
) =>
  recordStore.write(transaction =>
    createRecord(transaction, 'loan', {
      instrumentId: 'guitar',
      kind: 'loan',
      borrower: 'Maya',
      lentDate: '2026-12-01',
      dueDate: null,
      returnedDate: null,
      createdAt: transaction.now,
      ...overrides,
    }),
  );

/** Returns the id of the new report, by default an open one of `guitar`. */
export const insertMissingReport = (
  { recordStore }: Pick<TestServices, 'recordStore'>,
  overrides: Partial<RecordData<'missing_report'>> = {},
) =>
  recordStore.write(transaction =>
    createRecord(transaction, 'missing_report', {
      instrumentId: 'guitar',
      kind: 'stolen',
      date: '2026-12-20',
      lastSeenLocation: '',
      policeReference: '',
      distinguishingMarks: '',
      contact: '',
      recoveredDate: null,
      createdAt: transaction.now,
      ...overrides,
    }),
  );
