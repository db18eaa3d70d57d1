import { screen } from '@testing-library/react-native';

import { deleteRecords } from '@/services/database/recordWrites';
import { listSetlistPresets } from '@/services/repositories/songQueries';
import { saveSetlistOrder } from '@/services/repositories/songWrites';

import { writeConcurrently } from '../../support/app/renderApp';
import { swipeToPage } from '../../support/app/TestPager';
import { renderShow } from '../../support/flows/shows';
import { pressButton } from '../../support/flows/userActions';

const renderStageMode = async () => {
  const result = await renderShow([
    {
      capo: 2,
      ampSettings: [{ key: 'Gain', value: '7' }],
      effects: [{ name: 'Delay', settings: '380 ms' }],
    },
    { songTitle: 'Low Tide', instrumentId: 'les-paul' },
  ]);
  await pressButton('Stage mode');
  await screen.findByText('1 of 2');
  return result;
};

it('shows the settings of the current song', async () => {
  await renderStageMode();

  expect(screen.getByText('Standard · Capo 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuned to E A D G B E')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gain, 7')).toBeOnTheScreen();
  expect(screen.getByText('380 ms')).toBeOnTheScreen();
});

it('uses the dark colors while the app is light', async () => {
  await renderStageMode();

  expect(screen.getByRole('heading', { name: 'Northbound' })).toHaveStyle({
    color: '#F5EFE7',
  });
});

it('advances with the button that names the next change', async () => {
  await renderStageMode();

  await pressButton('Next, Low Tide, Switch to Les Paul');

  expect(screen.getByRole('heading', { name: 'Low Tide' })).toBeOnTheScreen();
});

it('advances with a swipe', async () => {
  await renderStageMode();

  await swipeToPage(1);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
  const { services } = await renderStageMode();

  expect(services.screenWakeLock.isAcquired).toBe(true);
});

it('releases the wake lock after the last song', async () => {
  const { services } = await renderStageMode();
  await swipeToPage(1);

  await pressButton(/^Last song/);

  expect(services.screenWakeLock.isAcquired).toBe(false);
});

it('moves to the last song when the current one is deleted', async () => {
  const { services, showId } = await renderStageMode();
  await swipeToPage(1);

  await writeConcurrently(services, async transaction => {
    const [, preset] = await listSetlistPresets(transaction, showId);
    await deleteRecords(transaction, 'song_preset', [preset.id]);
  });

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

it('stays on the current song when the setlist is reordered', async () => {
  const { services, showId } = await renderStageMode();

  await writeConcurrently(services, async transaction => {
    const [first, second] = await listSetlistPresets(transaction, showId);
    await saveSetlistOrder(transaction, showId, [second.id, first.id]);
  });

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});
