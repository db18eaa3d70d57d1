import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  savePreferences,
} from '@/services/preferences';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import {
  advanceSync,
  createSignedInDevice,
  getServerEnvelope,
} from '../../support/features/syncDevices';
import { openTab } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';
import { insertInstrument } from '../../support/records/instruments';

const openDeleteScreen = async (services: TestServices) => {
  await insertInstrument(services, { estimatedValueCents: 95_000 });
  await openTab(services, 'Settings');
  await pressButton('Delete all data');
};

const confirmDeletion = async () => {
  await pressButton('Delete everything');
  await pressButton('Delete permanently');
};

it('returns to the first-launch Collection', async () => {
  await openDeleteScreen(await createTestServices());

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
  await openDeleteScreen(services);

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
  await openDeleteScreen(services);

  await pressButton('Delete everything');
  await pressButton('Cancel');
  await waitFor(() =>
    expect(screen.queryByText('Delete all data?')).not.toBeOnTheScreen(),
  );

  expect(await listRecords(services.recordStore, 'instrument')).toHaveLength(1);
});

it('reports a failed erase', async () => {
  const services = await createTestServices();
  await openDeleteScreen(services);
  services.database.failNextWrite();

  await confirmDeletion();

  expect(
    await screen.findByText(/^Couldn’t delete everything/),
  ).toBeOnTheScreen();
});

describe('when signed in', () => {
  const findAccountSwitch = () =>
    screen.findByRole('switch', { name: /^Also delete my account/ });

  it('leaves the synced records in the account by default', async () => {
    const services = await createSignedInDevice();
    const id = await insertInstrument(services);
    await advanceSync();
    await openDeleteScreen(services);

    await confirmDeletion();
    await screen.findByText('Add your first instrument');

    expect(getServerEnvelope(services, 'instrument', id)).toMatchObject({
      deleted: false,
    });
  });

  it('deletes the account on request', async () => {
    const services = await createSignedInDevice();
    await openDeleteScreen(services);
    await userEvent.press(await findAccountSwitch());

    await confirmDeletion();
    await screen.findByText('Add your first instrument');

    expect(services.server.accounts.size).toBe(0);
  });

  it('erases nothing when the account cannot be deleted', async () => {
    const services = await createSignedInDevice();
    services.networkMonitor.setOnline(false);
    await openDeleteScreen(services);
    await userEvent.press(await findAccountSwitch());

    await confirmDeletion();
    await screen.findByText(/^Couldn’t delete your account/);

    expect(await listRecords(services.recordStore, 'instrument')).toHaveLength(
      1,
    );
  });
});
