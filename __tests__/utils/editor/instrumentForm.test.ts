import { EMPTY_DRAFT } from '@/utils/editor/instrumentDraft';
import {
  createInstrumentFormSchema,
  toInstrumentFormValues,
} from '@/utils/editor/instrumentForm';

const schema = createInstrumentFormSchema({
  today: '2027-01-15',
  decimalSeparator: '.',
  soldDate: '2026-12-01',
});
const validValues = toInstrumentFormValues(
  { ...EMPTY_DRAFT, typeId: 'amp', model: 'AC30' },
  '.',
);

const listIssues = values =>
  schema.safeParse({ ...validValues, ...values }).error?.issues ?? [];

const listGuitarSpecIssues = specs =>
  listIssues({
    hasGuitarSpecs: true,
    guitarSpecs: { ...validValues.guitarSpecs, ...specs },
  });

it.each([
  ['year', '1700'],
  ['year', '2028'],
  ['purchasePriceCents', '0'],
  ['purchaseDate', '2026-12-01'],
  ['rating', 0],
  ['rating', 5],
])('accepts %s at its limit of %j', (field, value) => {
  expect(listIssues({ [field]: value })).toEqual([]);
});

it.each([
  ['model', '  ', 'Enter the model'],
  ['year', '1699', 'Enter a year, 1700 to 2028'],
  ['year', '2029', 'Enter a year, 1700 to 2028'],
  ['purchasePriceCents', '-1', 'Enter 0 or more'],
  ['purchasePriceCents', '9.999', 'Use at most 2 decimals'],
  ['estimatedValueCents', 'a lot', 'Enter an amount, like 1250'],
  ['purchaseDate', '2026-12-02', 'Choose a date on or before the sold date'],
])('rejects %s of %j', (field, value, message) => {
  expect(listIssues({ [field]: value })).toMatchObject([
    { path: [field], message },
  ]);
});

it.each([-1, 3.5, 6])('rejects a rating of %s', rating => {
  expect(listIssues({ rating })).toMatchObject([{ path: ['rating'] }]);
});

it('rejects notes of more than 20,000 characters', () => {
  expect(listIssues({ notes: 'x'.repeat(20_001) })).toMatchObject([
    { path: ['notes'] },
  ]);
});

it.each(['10', '40'])('accepts a scale length of %s', scaleLengthInches => {
  expect(listGuitarSpecIssues({ scaleLengthInches })).toEqual([]);
});

it.each([
  ['scaleLengthInches', '9.9', 'Enter inches, 10 to 40'],
  ['scaleLengthInches', '40.1', 'Enter inches, 10 to 40'],
  ['stringCount', '0', 'Enter a number, 1 to 24'],
  ['fretCount', '21.5', 'Enter a number, 0 to 40'],
])('rejects the guitar spec %s of %s', (field, text, message) => {
  expect(listGuitarSpecIssues({ [field]: text })).toMatchObject([
    { path: ['guitarSpecs', field], message },
  ]);
});

it('reads amounts typed as 64,90 and 1,250.00', () => {
  const fields = schema.parse({
    ...validValues,
    purchasePriceCents: '64,90',
    estimatedValueCents: '1,250.00',
  });

  expect(fields).toMatchObject({
    purchasePriceCents: 6490,
    estimatedValueCents: 125_000,
  });
});
