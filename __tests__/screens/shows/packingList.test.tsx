import { Dimensions } from 'react-native';

import { act, screen } from '@testing-library/react-native';

import { saveRecord, updateRecord } from '@/services/database/recordWrites';

import { pressButton } from '../../support/collection';
import { insertLoan, insertMissingReport } from '../../support/insertCustody';
import { restartApp } from '../../support/renderApp';
import {
  expectSetlist,
  openShow,
  pressRadio,
  pressTab,
  renderShow,
} from '../../support/showActions';

// The packing list has its own tab only in a narrow window.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const renderPackingList = async songs => {
  const { services, user } = await renderShow(songs);
  await pressTab(user, /^Packing list/);
  const writeRecords = write => act(() => services.recordStore.write(write));
  return { services, user, writeRecords };
};

it('lists each instrument once, with its tunings and location', async () => {
  await renderPackingList([
    {},
    { instrumentId: 'keys', tuningId: null },
    { tuningId: 'guitar-6-drop-d' },
  ]);

  expect(
    screen.getAllByRole('checkbox').map(row => row.props.accessibilityLabel),
  ).toEqual([
    'Stratocaster, Standard, then Drop D, Studio · 2 songs',
    'Juno, 1 song',
  ]);
});

it('keeps a checked instrument after a restart', async () => {
  const { services, user } = await renderPackingList([
    {},
    { instrumentId: 'les-paul' },
  ]);
  await user.press(screen.getByRole('checkbox', { name: /^Les Paul/ }));
  await screen.findByText('1 of 2 packed');

  restartApp(services);
  await openShow(user);
  await pressTab(user, /^Packing list/);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /^Les Paul/,
  );
});

it('warns about an old battery', async () => {
  const { writeRecords } = await renderPackingList([{}]);

  await writeRecords(transaction =>
    saveRecord(transaction, 'battery', {
      id: 'strat',
      instrumentId: 'strat',
      type: '9V',
      changedDate: '2026-03-01',
    }),
  );

  expect(
    await screen.findByText('The battery is due for a change.'),
  ).toBeOnTheScreen();
});

it('warns about a sold instrument', async () => {
  const { writeRecords } = await renderPackingList([{}]);

  await writeRecords(transaction =>
    updateRecord(transaction, 'instrument', 'strat', {
      status: 'sold',
      soldPriceCents: 90_000,
      soldDate: '2027-01-10',
    }),
  );

  expect(
    await screen.findByText('You sold this instrument.'),
  ).toBeOnTheScreen();
});

it.each([
  ['Out on loan.', services => insertLoan(services, { instrumentId: 'strat' })],
  [
    'Reported lost or stolen.',
    services => insertMissingReport(services, { instrumentId: 'strat' }),
  ],
])('warns "%s"', async (expected, insertEntry) => {
  const { services } = await renderPackingList([{}]);

  await act(() => insertEntry(services));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('replaces a removed instrument in all of its songs', async () => {
  const { user } = await renderPackingList([
    { instrumentId: 'deleted' },
    { songTitle: 'Iron Bridge' },
    {
      songTitle: 'Low Tide',
      instrumentId: 'deleted',
      tuningId: 'guitar-6-drop-d',
    },
  ]);

  await pressButton(user, 'Replace removed instrument');
  await pressRadio(user, /^Les Paul/);
  await pressTab(user, /^Setlist/);

  await expectSetlist([
    '1. Northbound, Les Paul · Standard',
    '2. Iron Bridge, Stratocaster · Standard',
    '3. Low Tide, Les Paul · Drop D',
  ]);
});
