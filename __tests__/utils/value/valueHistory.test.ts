import { buildValueHistory } from '@/utils/value/valueHistory';

const TODAY = '2027-01-15';

const createSnapshots = (valuesByMonth: Record<string, number>) =>
  Object.entries(valuesByMonth).map(([id, totalValueCents]) => ({
    id,
    totalValueCents,
    totalCostCents: 0,
  }));

it('has one point and no change without a snapshot', () => {
  expect(buildValueHistory([], 500, TODAY, 12)).toEqual({
    points: [{ month: '2027-01', totalValueCents: 500 }],
    change: null,
  });
});

it('ends at the current value when this month’s snapshot differs', () => {
  const snapshots = createSnapshots({ '2026-12': 100, '2027-01': 200 });

  expect(buildValueHistory(snapshots, 500, TODAY, 12).points).toEqual([
    { month: '2026-12', totalValueCents: 100 },
    { month: '2027-01', totalValueCents: 500 },
  ]);
});

it('measures a year’s change from the same month of the previous year', () => {
  const snapshots = createSnapshots({
    '2025-12': 100,
    '2026-01': 200,
    '2026-02': 400,
  });

  expect(buildValueHistory(snapshots, 500, TODAY, 12).change).toEqual({
    amountCents: 300,
    startMonth: '2026-01',
    coversRange: true,
  });
});

it('measures a shorter history from its first month', () => {
  const snapshots = createSnapshots({ '2026-10': 800 });

  expect(buildValueHistory(snapshots, 500, TODAY, 12).change).toEqual({
    amountCents: -300,
    startMonth: '2026-10',
    coversRange: false,
  });
});

it('has at most 24 points', () => {
  const snapshots = createSnapshots({ '2020-01': 100 });

  expect(buildValueHistory(snapshots, 500, TODAY, 24).points).toHaveLength(24);
});
