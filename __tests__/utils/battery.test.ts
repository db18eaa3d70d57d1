import { isBatteryDue } from '@/utils/battery';

it('is not due exactly 6 months after the change', () => {
  expect(isBatteryDue('2026-07-15', '2027-01-15')).toBe(false);
});

it('is due one day later', () => {
  expect(isBatteryDue('2026-07-15', '2027-01-16')).toBe(true);
});

it('is due on March 1 after a change on August 31', () => {
  expect(isBatteryDue('2026-08-31', '2027-02-28')).toBe(false);
  expect(isBatteryDue('2026-08-31', '2027-03-01')).toBe(true);
});

it('is never due without a battery', () => {
  expect(isBatteryDue(null, '2027-01-15')).toBe(false);
});
