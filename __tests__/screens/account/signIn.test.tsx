import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/types/backend';

import { createTestServices } from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { renderApp } from '../../support/renderApp';
import {
  createSignedInDevice,
  EMAIL,
  getServerAccount,
  listModels,
} from '../../support/syncDevices';

const OTHER_EMAIL = 'other@example.com';

const submitEmail = async (services, email = EMAIL) => {
  const { user } = renderApp(services);
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await user.press(
    await screen.findByRole('button', { name: /^Sign in to sync/ }),
  );
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return user;
};

const submitCode = async (
  services,
  email = EMAIL,
  formatCode = code => code,
) => {
  const user = await submitEmail(services, email);
  const input = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(input, formatCode(services.server.codes.get(email)));
  return user;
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
  const user = await submitEmail(services);
  expect(await screen.findByText('Send a new code in 60 s')).toBeOnTheScreen();

  services.clock.advanceBy(60_000);
  act(() => jest.advanceTimersByTime(1_000));
  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});

describe('with the collection of a different account', () => {
  const signInToOtherAccount = async () => {
    const services = await createSignedInDevice();
    await insertInstrument(services);
    await services.account.signOut();
    return { services, user: await submitCode(services, OTHER_EMAIL) };
  };

  it('sends the collection after Merge', async () => {
    const { services, user } = await signInToOtherAccount();

    await user.press(await screen.findByRole('button', { name: /^Merge/ }));
    await screen.findByText('other@example.com · just now');

    expect(getServerAccount(services, OTHER_EMAIL).records.size).toBe(1);
  });

  it('erases the collection, and sends none of it, after Replace', async () => {
    const { services, user } = await signInToOtherAccount();

    await user.press(await screen.findByRole('button', { name: /^Replace/ }));
    await user.press(
      await screen.findByRole('button', { name: 'Erase and replace' }),
    );
    await screen.findByText('other@example.com · just now');

    expect(await listModels(services)).toEqual([]);
    expect(getServerAccount(services, OTHER_EMAIL).records.size).toBe(0);
  });
});
