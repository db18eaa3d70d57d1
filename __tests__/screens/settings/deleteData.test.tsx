import { screen, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  savePreferences,
} from '@/services/preferences';

import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { openSettings } from '../../support/settings';

const openDeleteScreen = async (services: TestServices) => {
  await insertInstrument(services, { estimatedValueCents: 95_000 });
  const settings = await openSettings(services);
  await settings.pressButton('Delete all data');
  const confirmDeletion = async () => {
    await settings.pressButton('Delete everything');
    await settings.pressButton('Delete permanently');
  };
  return { ...settings, confirmDeletion };
};

it('returns to the first-launch Collection', async () => {
  const { confirmDeletion } = await openDeleteScreen(
    await createTestServices(),
  );

  await confirmDeletion();

  expect(
    await screen.findByText('Add your first instrument'),
  ).toBeOnTheScreen();
});

it('resets the preferences', async () => {
  const services = await createTestServices();
  await savePreferences(services.preferenceStorage, {
    ...DEFAULT_PREFERENCES,
    theme: 'dark',
    lastExportAt: 1,
  });
  const { confirmDeletion } = await openDeleteScreen(services);

  await confirmDeletion();
  await screen.findByText('Add your first instrument');

  expect(await loadPreferences(services.preferenceStorage)).toMatchObject({
    theme: 'system',
    currencyCode: null,
    lastExportAt: null,
  });
});

it('keeps the data when the confirmation is cancelled', async () => {
  const services = await createTestServices();
  const { pressButton } = await openDeleteScreen(services);

  await pressButton('Delete everything');
  await pressButton('Cancel');
  await waitFor(() =>
    expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen(),
  );

  expect(await listRecords(services.recordStore, 'instrument')).toHaveLength(1);
});

it('reports a failed erase', async () => {
  const services = await createTestServices();
  const { confirmDeletion } = await openDeleteScreen(services);
  services.database.failNextWrite();

  await confirmDeletion();

  expect(
    await screen.findByText(/^Couldn’t delete everything/),
  ).toBeOnTheScreen();
});
