import { act, screen } from '@testing-library/react-native';

import { deleteShow } from '@/services/repositories/shows';

import { pressButton } from '../../support/collection';
import {
  createShowServices,
  insertLibrarySong,
  insertShow,
} from '../../support/insertShow';
import {
  expectSetlist,
  pressRadio,
  renderShow,
  renderShowsTab,
} from '../../support/showActions';

const openCopySongs = async user => {
  await pressButton(user, 'Add song');
  await pressButton(user, /^Copy songs/);
};

const selectSong = async (user, name) =>
  user.press(await screen.findByRole('checkbox', { name }));

const openLibrarySong = async () => {
  const services = await createShowServices();
  await insertLibrarySong(services);
  const user = await renderShowsTab(services);
  await pressButton(user, 'Song library');
  await pressButton(user, /^Northbound/);
  return user;
};

it('copies songs from the library and another show in the order of selection', async () => {
  const { services, user } = await renderShow([{}]);
  await act(async () => {
    await insertLibrarySong(services, { songTitle: 'Iron Bridge', capo: 3 });
    await insertShow(services, { title: 'Festival' }, [
      { songTitle: 'Low Tide' },
    ]);
  });

  await openCopySongs(user);
  await selectSong(user, /^Low Tide/);
  await selectSong(user, /^Iron Bridge/);
  await pressButton(user, 'Add 2 songs');

  await expectSetlist([
    '1. Northbound, Stratocaster · Standard',
    '2. Low Tide, Stratocaster · Standard',
    '3. Iron Bridge, Stratocaster · Standard · Capo 3',
  ]);
});

it('copies all songs of an earlier show in setlist order', async () => {
  const { services, user } = await renderShow();
  await act(() =>
    insertShow(services, { title: 'Festival', date: '2026-08-01' }, [
      { songTitle: 'Zenith' },
      { songTitle: 'Anchor' },
    ]),
  );

  await openCopySongs(user);
  await pressRadio(user, 'From a show');
  await pressRadio(user, /^Festival, Aug 1, 2026/);
  await pressButton(user, 'Select all');
  await pressButton(user, 'Add 2 songs');

  await expectSetlist([
    '1. Zenith, Stratocaster · Standard',
    '2. Anchor, Stratocaster · Standard',
  ]);
});

it('says that the show was deleted while its songs were being chosen', async () => {
  const { services, showId, user } = await renderShow();
  await act(() => insertLibrarySong(services));
  await openCopySongs(user);
  await selectSong(user, /^Northbound/);
  await act(() =>
    services.recordStore.write(transaction => deleteShow(transaction, showId)),
  );

  await pressButton(user, 'Add 1 song');

  expect(
    await screen.findByText(/this was deleted on another device/),
  ).toBeOnTheScreen();
});

it('saves a show’s song to the library', async () => {
  const { user } = await renderShow([{}]);

  await pressButton(user, /^1\. /);
  await user.press(
    await screen.findByRole('switch', { name: /^Save to library/ }),
  );
  await pressButton(user, 'Save');
  await pressButton(user, 'Back');
  await pressButton(user, 'Song library');

  expect(
    await screen.findByLabelText('Northbound, Stratocaster · Standard'),
  ).toBeOnTheScreen();
});

it('edits a library song', async () => {
  const user = await openLibrarySong();

  await pressButton(user, 'Increase capo');
  await pressButton(user, 'Save');

  expect(
    await screen.findByText('Stratocaster · Standard · Capo 1'),
  ).toBeOnTheScreen();
});
