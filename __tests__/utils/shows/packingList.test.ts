import {
  listEffectNames,
  listPackingWarnings,
} from '@/utils/shows/packingList';

const TODAY = '2027-01-15';

const INSTRUMENT = {
  status: 'owned',
  activeMissingKind: null,
  activeLoanKind: null,
  batteryChangedDate: null,
};

it.each([
  [{ batteryChangedDate: '2026-07-15' }, []],
  [{ batteryChangedDate: '2026-07-14' }, ['battery']],
  [{ activeLoanKind: 'loan' }, ['loan']],
  [{ activeMissingKind: 'stolen' }, ['missing']],
  [
    { activeLoanKind: 'repair', batteryChangedDate: '2026-01-01' },
    ['repair', 'battery'],
  ],
  [{ status: 'sold', batteryChangedDate: '2026-01-01' }, ['sold']],
])('gives an instrument with %j the warnings %j', (overrides, expected) => {
  expect(listPackingWarnings({ ...INSTRUMENT, ...overrides }, TODAY)).toEqual(
    expected,
  );
});

it('lists an effect once, whatever its case', () => {
  const songs = [
    { effects: [{ name: 'TS9' }, { name: 'Delay' }] },
    { effects: [{ name: 'ts9' }] },
  ];

  expect(listEffectNames(songs)).toEqual(['TS9', 'Delay']);
});
