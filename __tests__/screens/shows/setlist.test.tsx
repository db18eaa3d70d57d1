import { screen, waitFor } from '@testing-library/react-native';

import { restartApp } from '../../support/app/renderApp';
import {
  chooseShowAction,
  expectSetlist,
  openShow,
  renderShow,
} from '../../support/flows/shows';
import { moveRow } from '../../support/flows/userActions';

const SONGS = [
  { songTitle: 'Northbound', capo: 2 },
  { songTitle: 'Low Tide', tuningId: 'guitar-6-drop-d' },
  { songTitle: 'Iron Bridge', instrumentId: 'les-paul' },
];

it('acceptance 8: keeps the third song first after a restart', async () => {
  const { services } = await renderShow(SONGS);

  await moveRow('Iron Bridge', 'moveUp');
  await moveRow('Iron Bridge', 'moveUp');
  await screen.findByText('Switch to Stratocaster');
  restartApp(services);
  await openShow();

  await expectSetlist([
    '1. Iron Bridge, Les Paul · Standard',
    '2. Northbound, Stratocaster · Standard · Capo 2',
    '3. Low Tide, Stratocaster · Drop D',
  ]);
});

it('marks each retune and switch between songs', async () => {
  await renderShow(SONGS);

  expect(
    screen.getAllByText(/^(Switch|Retune) /).map(text => text.props.children),
  ).toEqual(['Retune Stratocaster to Drop D', 'Switch to Les Paul']);
});

it('shows "Instrument removed" for a song whose instrument no longer exists', async () => {
  await renderShow([{ instrumentId: 'deleted' }]);

  await expectSetlist(['1. Northbound, Instrument removed · Standard']);
});

it('shares the setlist as text', async () => {
  const { services } = await renderShow(SONGS);
  const { sharedTexts } = services.shareSheet;

  await chooseShowAction('Share setlist');

  await waitFor(() => expect(sharedTexts).toHaveLength(1));
  expect(sharedTexts[0].split('\n')).toEqual([
    'Winter tour',
    expect.stringMatching(/^Fri, Feb 12, 2027 · 8:30\sPM · The Lantern Room$/),
    '',
    '1. Northbound – Stratocaster · Standard · Capo 2',
    '→ Retune Stratocaster to Drop D',
    '2. Low Tide – Stratocaster · Drop D',
    '→ Switch to Les Paul',
    '3. Iron Bridge – Les Paul · Standard',
  ]);
});
