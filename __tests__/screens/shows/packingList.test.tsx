import { Dimensions } from 'react-native';

import { act, screen } from '@testing-library/react-native';

import { updateRecord } from '@/services/database/recordWrites';

import { restartApp, writeConcurrently } from '../../support/app/renderApp';
import { expectSetlist, openShow, renderShow } from '../../support/flows/shows';
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  selectTab,
} from '../../support/flows/userActions';
import { insertLoan, insertMissingReport } from '../../support/records/custody';
import { insertBattery } from '../../support/records/history';

// The packing list has its own tab only in a narrow window.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const renderPackingList = async songs => {
  const { services } = await renderShow(songs);
  await selectTab(/^Packing list/);
  return services;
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
  const services = await renderPackingList([{}, { instrumentId: 'les-paul' }]);
  await pressCheckbox(/^Les Paul/);
  await screen.findByText('1 of 2 packed');

  restartApp(services);
  await openShow();
  await selectTab(/^Packing list/);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /^Les Paul/,
  );
});

it('warns about an old battery', async () => {
  const services = await renderPackingList([{}]);

  await act(() => insertBattery(services, '2026-03-01', 'strat'));

  expect(
    await screen.findByText('The battery is due for a change.'),
  ).toBeOnTheScreen();
});

it('warns about a sold instrument', async () => {
  const services = await renderPackingList([{}]);

  await writeConcurrently(services, transaction =>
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
  const services = await renderPackingList([{}]);

  await act(() => insertEntry(services));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('replaces a removed instrument in all of its songs', async () => {
  await renderPackingList([
    { instrumentId: 'deleted' },
    { songTitle: 'Iron Bridge' },
    {
      songTitle: 'Low Tide',
      instrumentId: 'deleted',
      tuningId: 'guitar-6-drop-d',
    },
  ]);

  await pressButton('Replace removed instrument');
  await pressRadio(/^Les Paul/);
  await selectTab(/^Setlist/);

  await expectSetlist([
    '1. Northbound, Les Paul · Standard',
    '2. Iron Bridge, Stratocaster · Standard',
    '3. Low Tide, Les Paul · Drop D',
  ]);
});
