import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { z } from 'zod';

import type { TokenStorage } from '@/types/platform';

const KEYCHAIN_SERVICE = 'app.tonecase.auth';

const tokensSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const tokenStorage: TokenStorage = {
  loadTokens: async () => {
    const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return entry ? tokensSchema.parse(JSON.parse(entry.password)) : null;
  },
  saveTokens: async tokens => {
    const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: KEYCHAIN_SERVICE,
      // A sync in progress still reads the tokens after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(
        `The keychain rejected a write to service "${KEYCHAIN_SERVICE}"`,
      );
    }
  },
  clearTokens: async () => {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
