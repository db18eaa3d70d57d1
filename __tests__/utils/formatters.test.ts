import { createFormatters } from '@/utils/formatters';

const formatters = createFormatters(
  { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
  'USD',
);

it('drops decimals that are zero', () => {
  expect(formatters.formatMoney(1_850_000)).toBe('$18,500');
});

it('shows both decimals of a fractional amount', () => {
  expect(formatters.formatMoney(6_490)).toBe('$64.90');
});

it('formats an amount in another currency', () => {
  expect(formatters.formatMoney(90_000, 'GBP')).toBe('£900');
});

it.each([
  [15_000, '+$150'],
  [-6_000, '−$60'],
  [0, '$0'],
])('formats a difference of %i cents as %s', (cents, expected) => {
  expect(formatters.formatSignedMoney(cents)).toBe(expected);
});

it.each([
  [48, '+48%'],
  [-8.5714, '−8.57%'],
])('formats %d percent as %s', (percent, expected) => {
  expect(formatters.formatSignedPercent(percent)).toBe(expected);
});

it('finds a currency symbol that follows the amount', () => {
  const locale = {
    languageTag: 'de-DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  };

  expect(createFormatters(locale, 'EUR').currencySymbol).toBe('€');
});

it.each([
  [1, '1 item'],
  [1200, '1,200 items'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatters.formatCount(count, 'item')).toBe(expected);
});
