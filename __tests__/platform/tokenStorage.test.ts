import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { tokenStorage } from '@/platform/tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const tokens = {
  accountId: 'account',
  accessToken: 'access',
  refreshToken: 'refresh',
};
const serializedTokens =
  '{"accountId":"account","accessToken":"access","refreshToken":"refresh"}';

it('saves both tokens as one device-only secret', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.tonecase.auth' });

  await tokenStorage.saveTokens(tokens);

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'tokens',
    serializedTokens,
    {
      service: 'app.tonecase.auth',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

it('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.saveTokens(tokens)).rejects.toThrow(
    'The keychain rejected a write',
  );
});

it('loads saved tokens', async () => {
  getGenericPassword.mockResolvedValue({ password: serializedTokens });

  expect(await tokenStorage.loadTokens()).toEqual(tokens);
});

it('returns null when no tokens are saved', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.loadTokens()).toBeNull();
});

it('clears the entry that it saves to', async () => {
  await tokenStorage.clearTokens();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.tonecase.auth',
  });
});
