import {
  formatCountdown,
  getShowStatus,
  listStatusTransitions,
} from '@/utils/shows/showStatus';

const TODAY = '2027-01-15';

it.each([
  ['planned', '2027-01-15', 'planned'],
  ['planned', '2027-01-14', 'done'],
  ['done', '2027-01-16', 'done'],
  ['cancelled', '2027-01-14', 'cancelled'],
])('reads a %s show dated %s as %s', (status, date, expected) => {
  expect(getShowStatus({ status, date }, TODAY)).toBe(expected);
});

it.each([
  ['planned', '2027-01-15', ['done', 'cancelled']],
  ['cancelled', '2027-01-15', ['planned', 'done']],
  ['planned', '2027-01-14', ['cancelled']],
  ['cancelled', '2027-01-14', ['done']],
])('lets a %s show dated %s become %j', (status, date, expected) => {
  expect(listStatusTransitions({ status, date }, TODAY)).toEqual(expected);
});

it.each([
  ['2027-01-15', 'Today'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-02-12', 'In 28 days'],
])('counts down to %s as "%s"', (date, expected) => {
  expect(formatCountdown(date, TODAY)).toBe(expected);
});
