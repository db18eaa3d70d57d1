import { execFileSync } from 'node:child_process';

import { addCalendarMonths, countDaysBetween } from '@/utils/dates';

it.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2023-08-31', 6, '2024-02-29'],
  ['2026-12-31', 1, '2027-01-31'],
  ['2027-01-01', -1, '2026-12-01'],
])('moves %s by %i months to %s', (date, monthCount, expected) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expected);
});

it('counts days across a year end', () => {
  expect(countDaysBetween('2026-12-16', '2027-01-08')).toBe(23);
});

/** Jest cannot change the time zone of its own process. */
const evaluateInTimeZone = (timeZone: string) => {
  const script = `
    import { toCalendarDate, toLocalDate } from './src/utils/dates';
    import { createFormatters } from './src/utils/formatters';
    console.log(JSON.stringify({
      roundTripDate: toCalendarDate(toLocalDate('2021-03-01')),
      displayedDate: createFormatters({ languageTag: 'en-US' }, 'USD').formatDate('2021-03-01'),
      dateAtUtcMidnight: toCalendarDate(Date.UTC(2027, 0, 1)),
    }));`;
  const output = execFileSync(
    process.execPath,
    [require.resolve('tsx/cli'), '--eval', script],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
};

describe.each([
  ['UTC−10', 'Pacific/Honolulu', '2026-12-31'],
  ['UTC+13', 'Pacific/Tongatapu', '2027-01-01'],
])('at %s', (_offset, timeZone, expectedDateAtUtcMidnight) => {
  const results = evaluateInTimeZone(timeZone);

  it('keeps a calendar date through a Date object', () => {
    expect(results.roundTripDate).toBe('2021-03-01');
  });

  it('displays the stored day', () => {
    expect(results.displayedDate).toBe('Mar 1, 2021');
  });

  it('reads the local day of an instant', () => {
    expect(results.dateAtUtcMidnight).toBe(expectedDateAtUtcMidnight);
  });
});
