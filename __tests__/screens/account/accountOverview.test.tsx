import { act, screen, userEvent } from '@testing-library/react-native';

import { getCurrencyCode } from '@/services/repositories/currency';

import { createTestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  createDevicePair,
  createOtherDevice,
  createSignedInDevice,
  rejectRequest,
  signIn,
} from '../../support/features/syncDevices';
import { openTab } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';
import {
  editInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

/** Opens Account through the status card, whose name must match `status`. */
const openAccount = async (services, status: RegExp) => {
  await openTab(services, 'Settings');
  await pressButton(status);
};

/** Matches by label, because the row behind the sheet has the same text as its button. */
const confirmAction = async (label: string) =>
  userEvent.press(await screen.findByLabelText(label));

it('says that sync is not set up in a build without a server', async () => {
  await openAccount(
    await createTestServices({ backend: null }),
    /^Sync isn’t set up/,
  );

  expect(await screen.findByText(/has no sync server/)).toBeOnTheScreen();
});

it('counts the waiting changes while offline', async () => {
  const services = await createSignedInDevice();
  services.networkMonitor.setOnline(false);
  await insertInstrument(services);

  await openAccount(services, /^Offline/);

  expect(
    await screen.findByText('1 change waiting · Synced just now'),
  ).toBeOnTheScreen();
});

it('lists a failed photo with its cause, and syncs it on Retry', async () => {
  const services = await createSignedInDevice();
  services.backend.interceptors.uploadMedia = rejectRequest(
    413,
    'quota_exceeded',
  );
  await insertJpegPhoto(services, await insertInstrument(services));
  await advanceSync();
  delete services.backend.interceptors.uploadMedia;
  await openAccount(services, /^1 item not synced/);
  expect(
    await screen.findByText('Photo · Your account is full'),
  ).toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('asks to sign in again after the server ends the session', async () => {
  const { phone, tablet } = await createDevicePair();
  await phone.account.deleteAccount();

  await openAccount(tablet, /^Signed out/);

  expect(await screen.findByText(/^You’ve been signed out/)).toBeOnTheScreen();
});

it('clears the tokens on sign-out', async () => {
  const services = await createSignedInDevice();
  await openAccount(services, /^Up to date/);

  await pressButton(/^Sign out/);
  await confirmAction('Sign out');
  await screen.findByLabelText('Email');

  expect(await services.tokenStorage.loadTokens()).toBeNull();
});

it('deletes the account after a confirmation', async () => {
  const services = await createSignedInDevice();
  await openAccount(services, /^Up to date/);

  await pressButton(/^Delete account/);
  await confirmAction('Delete account');
  await screen.findByText('Account deleted');

  expect(services.server.accounts.size).toBe(0);
});

it('reports a failure to delete the account', async () => {
  const services = await createSignedInDevice();
  services.networkMonitor.setOnline(false);
  await openAccount(services, /^Offline/);

  await pressButton(/^Delete account/);
  await confirmAction('Delete account');

  expect(
    await screen.findByText(/^Couldn’t delete your account/),
  ).toBeOnTheScreen();
});

it('resumes sync in the currency that the user chooses', async () => {
  const phone = await createSignedInDevice();
  await insertInstrument(phone, { purchasePriceCents: 100 });
  await advanceSync();
  const tablet = await createOtherDevice(phone, {
    locale: { ...phone.locale, currencyCode: 'EUR' },
  });
  await insertInstrument(tablet, { purchasePriceCents: 200 });
  await openAccount(await signIn(tablet), /^Sync is paused/);

  await pressButton('Use USD, €100 on this device becomes $100');
  await screen.findByText('Up to date');

  expect(await getCurrencyCode(tablet.recordStore)).toBe('USD');
});

describe('a replaced edit', () => {
  const openReplacedEdit = async () => {
    const { phone, tablet } = await createDevicePair();
    const id = await insertInstrument(phone);
    await advanceSync();
    phone.networkMonitor.setOnline(false);
    await editInstrument(phone, id, { model: 'Jaguar' });
    tablet.clock.advanceBy(1_000);
    await editInstrument(tablet, id, { model: 'Mustang' });
    await advanceSync();
    phone.networkMonitor.setOnline(true);
    await openAccount(phone, /1 replaced edit$/);
    await pressButton(/^Replaced edits/);
    return tablet;
  };

  it('shows both versions of the field that differs', async () => {
    await openReplacedEdit();

    expect(
      await screen.findByLabelText('Model, replaced edit Jaguar, now Mustang'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Restore', 'Jaguar'],
    ['Dismiss', 'Mustang'],
  ])(
    'after %s, leaves the list and the other device has %s',
    async (action, model) => {
      const tablet = await openReplacedEdit();

      await pressButton(`${action} the edit to Mustang`);
      await screen.findByText('Nothing to review');
      await act(() => advanceSync());

      expect(await listModels(tablet)).toEqual([model]);
    },
  );

  it.each(['Restore', 'Dismiss'])('returns when %s is undone', async action => {
    await openReplacedEdit();
    await pressButton(`${action} the edit to Mustang`);
    await screen.findByText('Nothing to review');

    await pressButton('Undo');

    expect(
      await screen.findByLabelText('Model, replaced edit Jaguar, now Mustang'),
    ).toBeOnTheScreen();
  });
});
