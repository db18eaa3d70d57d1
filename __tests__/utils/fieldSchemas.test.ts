import {
  createMoneySchema,
  createRequiredMoneySchema,
  createYearSchema,
  scaleLengthSchema,
} from '@/utils/fieldSchemas';

const getErrorMessage = (schema, text: string) =>
  schema.safeParse(text).error?.issues[0].message;

const yearSchema = createYearSchema('2027-01-15');

it.each([
  ['1700', 1700],
  ['2028', 2028],
  ['', null],
])('reads year "%s" as %s', (text, expected) => {
  expect(yearSchema.parse(text)).toBe(expected);
});

it.each(['1699', '2029', '1964.5', '2e3'])('rejects year %s', text => {
  expect(getErrorMessage(yearSchema, text)).toBe('Enter a year, 1700 to 2028');
});

it('reads a scale length with a decimal comma', () => {
  expect(scaleLengthSchema.parse('24,75')).toBe(24.75);
});

it.each(['9.99', '40.01'])('rejects scale length %s', text => {
  expect(getErrorMessage(scaleLengthSchema, text)).toBe(
    'Enter inches, 10 to 40',
  );
});

it('reads an empty optional amount as null', () => {
  expect(createMoneySchema('.').parse(' ')).toBeNull();
});

it('rejects an empty required amount', () => {
  const schema = createRequiredMoneySchema('.', 'Enter the sold price');

  expect(getErrorMessage(schema, '')).toBe('Enter the sold price');
});
