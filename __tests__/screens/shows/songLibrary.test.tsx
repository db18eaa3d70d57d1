import { act, screen } from '@testing-library/react-native';

import { deleteShow } from '@/services/repositories/shows';

import { writeConcurrently } from '../../support/app/renderApp';
import { openTab } from '../../support/flows/navigation';
import { expectSetlist, renderShow } from '../../support/flows/shows';
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from '../../support/flows/userActions';
import {
  createShowServices,
  insertLibrarySong,
  insertShow,
} from '../../support/records/shows';

const openCopySongs = async () => {
  await pressButton('Add song');
  await pressButton(/^Copy songs/);
};

const openLibrarySong = async () => {
  const services = await createShowServices();
  await insertLibrarySong(services);
  await openTab(services, 'Shows');
  await pressButton('Song library');
  await pressButton(/^Northbound/);
};

it('copies songs from the library and another show in the order of selection', async () => {
  const { services } = await renderShow([{}]);
  await act(async () => {
    await insertLibrarySong(services, { songTitle: 'Iron Bridge', capo: 3 });
    await insertShow(services, { title: 'Festival' }, [
      { songTitle: 'Low Tide' },
    ]);
  });

  await openCopySongs();
  await pressCheckbox(/^Low Tide/);
  await pressCheckbox(/^Iron Bridge/);
  await pressButton('Add 2 songs');

  await expectSetlist([
    '1. Northbound, Stratocaster · Standard',
    '2. Low Tide, Stratocaster · Standard',
    '3. Iron Bridge, Stratocaster · Standard · Capo 3',
  ]);
});

it('copies all songs of an earlier show in setlist order', async () => {
  const { services } = await renderShow();
  await act(() =>
    insertShow(services, { title: 'Festival', date: '2026-08-01' }, [
      { songTitle: 'Zenith' },
      { songTitle: 'Anchor' },
    ]),
  );

  await openCopySongs();
  await pressRadio('From a show');
  await pressRadio(/^Festival, Aug 1, 2026/);
  await pressButton('Select all');
  await pressButton('Add 2 songs');

  await expectSetlist([
    '1. Zenith, Stratocaster · Standard',
    '2. Anchor, Stratocaster · Standard',
  ]);
});

it('says that the show was deleted while its songs were being chosen', async () => {
  const { services, showId } = await renderShow();
  await act(() => insertLibrarySong(services));
  await openCopySongs();
  await pressCheckbox(/^Northbound/);
  await writeConcurrently(services, transaction =>
    deleteShow(transaction, showId),
  );

  await pressButton('Add 1 song');

  expect(
    await screen.findByText(/this was deleted on another device/),
  ).toBeOnTheScreen();
});

it('saves a show’s song to the library', async () => {
  await renderShow([{}]);

  await pressButton(/^1\. /);
  await pressSwitch(/^Save to library/);
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Song library');

  expect(
    await screen.findByLabelText('Northbound, Stratocaster · Standard'),
  ).toBeOnTheScreen();
});

it('edits a library song', async () => {
  await openLibrarySong();

  await pressButton('Increase capo');
  await pressButton('Save');

  expect(
    await screen.findByText('Stratocaster · Standard · Capo 1'),
  ).toBeOnTheScreen();
});
