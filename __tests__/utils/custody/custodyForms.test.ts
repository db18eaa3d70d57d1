import {
  createEmptyLoan,
  createEmptyMissingReport,
  loanFormSchema,
  missingReportFormSchema,
} from '@/utils/custody/custodyForms';

const loan = { ...createEmptyLoan('2027-01-15'), borrower: 'Maya' };
const report = createEmptyMissingReport('2027-01-15');

const listInvalidFields = (schema, values) =>
  schema.safeParse(values).error?.issues.map(issue => issue.path[0]) ?? [];

it('requires a borrower', () => {
  expect(listInvalidFields(loanFormSchema, { ...loan, borrower: ' ' })).toEqual(
    ['borrower'],
  );
});

describe.each([
  ['dueDate', loanFormSchema, loan],
  ['returnedDate', loanFormSchema, loan],
  ['recoveredDate', missingReportFormSchema, report],
])('%s', (field, schema, values) => {
  it('can equal the start date', () => {
    expect(
      listInvalidFields(schema, { ...values, [field]: '2027-01-15' }),
    ).toEqual([]);
  });

  it('cannot precede the start date', () => {
    expect(
      listInvalidFields(schema, { ...values, [field]: '2027-01-14' }),
    ).toEqual([field]);
  });
});

it('rejects distinguishing marks of more than 500 characters', () => {
  const values = { ...report, distinguishingMarks: 'x'.repeat(501) };

  expect(listInvalidFields(missingReportFormSchema, values)).toEqual([
    'distinguishingMarks',
  ]);
});
