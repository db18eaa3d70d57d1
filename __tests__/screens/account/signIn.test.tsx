import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/types/backend';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createSignedInDevice,
  EMAIL,
  getServerAccount,
} from '../../support/features/syncDevices';
import { openTab } from '../../support/flows/navigation';
import { fillField, pressButton } from '../../support/flows/userActions';
import {
  insertInstrument,
  listModels,
} from '../../support/records/instruments';

const OTHER_EMAIL = 'other@example.com';

const submitEmail = async (services, email = EMAIL) => {
  await openTab(services, 'Settings');
  await pressButton(/^Sign in to sync/);
  await fillField('Email', email);
  await pressButton('Email me a code');
};

const submitCode = async (
  services,
  email = EMAIL,
  formatCode = code => code,
) => {
  await submitEmail(services, email);
  const input = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(input, formatCode(services.server.codes.get(email)));
};

it('signs in and syncs once the last digit is entered', async () => {
  await submitCode(await createTestServices());

  expect(
    await screen.findByText('owner@example.com · just now'),
  ).toBeOnTheScreen();
});

it('accepts a code pasted with other text', async () => {
  await submitCode(
    await createTestServices(),
    EMAIL,
    code => ` ${code} is your code`,
  );

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('ignores case and spaces in the email address', async () => {
  await submitEmail(await createTestServices(), ' Owner@Example.com ');

  expect(
    await screen.findByText(/code to owner@example\.com\./),
  ).toBeOnTheScreen();
});

it('shows an inline error for a malformed email address', async () => {
  await submitEmail(await createTestServices(), 'owner@example');

  expect(
    await screen.findByText('Enter an email address like you@example.com'),
  ).toBeOnTheScreen();
});

it('shows an inline error for a wrong code', async () => {
  await submitCode(await createTestServices(), EMAIL, () => '000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

it('says so when the server cannot be reached', async () => {
  const services = await createTestServices();
  services.networkMonitor.setOnline(false);

  await submitEmail(services);

  expect(await screen.findByText(/^Can’t reach Tonecase/)).toBeOnTheScreen();
});

it('says how long to wait after too many requests', async () => {
  const services = await createTestServices();
  services.backend.interceptors.requestCode = () =>
    Promise.reject(new ApiError(429, 'rate_limited', 1_500));

  await submitEmail(services);

  expect(
    await screen.findByText('Too many tries. Try again in 25 minutes.'),
  ).toBeOnTheScreen();
});

it('offers a new code only after a minute', async () => {
  const services = await createTestServices();
  await submitEmail(services);
  expect(await screen.findByText('Send a new code in 60 s')).toBeOnTheScreen();

  services.clock.advanceBy(60_000);
  act(() => jest.advanceTimersByTime(1_000));
  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});

describe('with the collection of a different account', () => {
  const signInToOtherAccount = async () => {
    const services = await createSignedInDevice();
    await insertInstrument(services);
    await services.account.signOut();
    await submitCode(services, OTHER_EMAIL);
    return services;
  };

  it('sends the collection after Merge', async () => {
    const services = await signInToOtherAccount();

    await pressButton(/^Merge/);
    await screen.findByText('other@example.com · just now');

    expect(getServerAccount(services, OTHER_EMAIL).records.size).toBe(1);
  });

  it('erases the collection, and sends none of it, after Replace', async () => {
    const services = await signInToOtherAccount();

    await pressButton(/^Replace/);
    await pressButton('Erase and replace');
    await screen.findByText('other@example.com · just now');

    expect(await listModels(services)).toEqual([]);
    expect(getServerAccount(services, OTHER_EMAIL).records.size).toBe(0);
  });
});
