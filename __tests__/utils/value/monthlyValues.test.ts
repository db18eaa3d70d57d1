import { buildMonthlyValues } from '@/utils/value/monthlyValues';

const createSnapshot = (id: string, totalValueCents: number) => ({
  id,
  totalValueCents,
});

it('returns no months without a snapshot', () => {
  expect(buildMonthlyValues([], '2027-01-15', 12)).toEqual([]);
});

it('starts at the first snapshot', () => {
  const snapshots = [createSnapshot('2027-01', 500)];

  expect(buildMonthlyValues(snapshots, '2027-01-15', 12)).toEqual([
    { month: '2027-01', totalValueCents: 500 },
  ]);
});

it('carries a value through months with no snapshot, across a year end', () => {
  const snapshots = [
    createSnapshot('2026-11', 100),
    createSnapshot('2027-02', 300),
  ];

  expect(buildMonthlyValues(snapshots, '2027-02-01', 12)).toEqual([
    { month: '2026-11', totalValueCents: 100 },
    { month: '2026-12', totalValueCents: 100 },
    { month: '2027-01', totalValueCents: 100 },
    { month: '2027-02', totalValueCents: 300 },
  ]);
});

it('carries a snapshot that is older than monthCount into the range', () => {
  const snapshots = [createSnapshot('2020-05', 100)];

  expect(buildMonthlyValues(snapshots, '2026-12-31', 2)).toEqual([
    { month: '2026-11', totalValueCents: 100 },
    { month: '2026-12', totalValueCents: 100 },
  ]);
});

it('includes February when today is March 31', () => {
  const values = buildMonthlyValues(
    [createSnapshot('2026-01', 100)],
    '2027-03-31',
    3,
  );

  expect(values.map(value => value.month)).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
  ]);
});

it('ignores a snapshot of a later month', () => {
  const snapshots = [
    createSnapshot('2027-01', 100),
    createSnapshot('2027-02', 900),
  ];

  expect(buildMonthlyValues(snapshots, '2027-01-31', 6)).toEqual([
    { month: '2027-01', totalValueCents: 100 },
  ]);
});
