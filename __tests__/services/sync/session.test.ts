import { createTestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  countRequests,
  createOtherDevice,
  createSignedInDevice,
  delayResponse,
  rejectRequest,
  restartDevice,
  signIn,
} from '../../support/features/syncDevices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('refreshes once when concurrent requests get a 401', async () => {
  const phone = await createSignedInDevice();
  phone.server.expireAccessTokens();

  phone.foregroundMonitor.enterForeground();
  await advanceSync();

  expect(countRequests(phone, 'refreshTokens')).toBe(1);
  expect(phone.syncEngine.getState().failure).toBeNull();
});

it('uses the refreshed tokens after a restart', async () => {
  const phone = await createSignedInDevice();
  phone.server.expireAccessTokens();
  await phone.syncEngine.syncNow();

  await restartDevice(phone);
  await advanceSync();

  expect(countRequests(phone, 'refreshTokens')).toBe(1);
});

it.each([
  [401, 'expired'],
  [null, 'signedIn'],
  [429, 'signedIn'],
  [503, 'signedIn'],
])(
  'after a refresh fails with status %s, is %s',
  async (status, expectedStatus) => {
    const phone = await createSignedInDevice();
    phone.server.expireAccessTokens();
    phone.backend.interceptors.refreshTokens = rejectRequest(status);

    await phone.syncEngine.syncNow();

    expect(phone.account.getState().status).toBe(expectedStatus);
  },
);

it('stores no tokens from a refresh that ends after sign-out', async () => {
  const phone = await createSignedInDevice();
  phone.server.expireAccessTokens();
  phone.backend.interceptors.refreshTokens = delayResponse(2_000);
  void phone.syncEngine.syncNow();
  await advanceSync();

  await phone.account.signOut();
  await advanceSync(5_000);

  expect(await phone.tokenStorage.loadTokens()).toBeNull();
});

it('clears the tokens of an earlier install at launch', async () => {
  const phone = await createTestServices();
  await phone.tokenStorage.saveTokens({
    accessToken: 'old',
    refreshToken: 'old',
  });

  await phone.account.restoreSession();

  expect(await phone.tokenStorage.loadTokens()).toBeNull();
});

it('launches signed out when the database has an account but the keychain is empty', async () => {
  const phone = await createSignedInDevice();
  await phone.tokenStorage.clearTokens();

  await restartDevice(phone);

  expect(phone.account.getState().status).toBe('signedOut');
});

it('launches signed out when the keychain has the tokens of another account', async () => {
  const phone = await createSignedInDevice();
  const otherPhone = await signIn(
    await createOtherDevice(phone),
    'other@example.com',
  );
  await phone.tokenStorage.saveTokens(
    await otherPhone.tokenStorage.loadTokens(),
  );

  await restartDevice(phone);

  expect(phone.account.getState().status).toBe('signedOut');
});
