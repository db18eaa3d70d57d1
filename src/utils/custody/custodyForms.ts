import { z } from 'zod';

import type { EntryFields } from '@/types/history';
import { loanSchema, missingReportSchema } from '@/types/records/history';

import { createRequiredTextSchema, shortTextSchema } from '../fieldSchemas';

const GENERATED_FIELDS = { instrumentId: true, createdAt: true } as const;

/** The marks have to fit on the one-page flyer. */
const MAX_MARKS_LENGTH = 500;

const isValidEndDate = (endDate: string | null, startDate: string): boolean =>
  endDate === null || endDate >= startDate;

export const loanFormSchema = loanSchema
  .omit(GENERATED_FIELDS)
  .extend({ borrower: createRequiredTextSchema('Enter a name') })
  .refine(loan => isValidEndDate(loan.dueDate, loan.lentDate), {
    path: ['dueDate'],
    message: 'It can’t be due before it left',
  })
  .refine(loan => isValidEndDate(loan.returnedDate, loan.lentDate), {
    path: ['returnedDate'],
    message: 'It can’t be back before it left',
  });

export const missingReportFormSchema = missingReportSchema
  .omit(GENERATED_FIELDS)
  .extend({
    lastSeenLocation: shortTextSchema,
    policeReference: shortTextSchema,
    distinguishingMarks: z
      .string()
      .trim()
      .max(MAX_MARKS_LENGTH, `Use at most ${MAX_MARKS_LENGTH} characters`),
    contact: shortTextSchema,
  })
  .refine(report => isValidEndDate(report.recoveredDate, report.date), {
    path: ['recoveredDate'],
    message: 'It can’t be recovered before it went missing',
  });

export const createEmptyLoan = (today: string): EntryFields<'loan'> => ({
  kind: 'loan',
  borrower: '',
  lentDate: today,
  dueDate: null,
  returnedDate: null,
});

export const createEmptyMissingReport = (
  today: string,
): EntryFields<'missing_report'> => ({
  kind: 'lost',
  date: today,
  lastSeenLocation: '',
  policeReference: '',
  distinguishingMarks: '',
  contact: '',
  recoveredDate: null,
});
