import { createFormatters } from '@/utils/formatters';
import {
  formatDateRange,
  formatElapsedTime,
} from '@/utils/history/elapsedTime';

const formatters = createFormatters(
  { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
  'USD',
);

describe('formatElapsedTime', () => {
  it.each([
    ['2027-01-16', null],
    ['2027-01-15', null],
    ['2027-01-14', '1 day'],
    ['2026-10-16', '91 days'],
    ['2026-10-15', '3 months'],
    ['2025-01-16', '23 months'],
    ['2025-01-15', '2 years'],
  ])('describes %s to 2027-01-15 as %s', (startDate, expected) => {
    expect(formatElapsedTime(startDate, '2027-01-15', formatters)).toBe(
      expected,
    );
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2026-12-16', 'Dec 16, 2026'],
    ['2026-09-02', 'Sep 2 – Dec 16, 2026'],
    ['2025-09-02', 'Sep 2, 2025 – Dec 16, 2026'],
  ])('describes %s to 2026-12-16 as %s', (startDate, expected) => {
    expect(formatDateRange(startDate, '2026-12-16', formatters)).toBe(expected);
  });
});
