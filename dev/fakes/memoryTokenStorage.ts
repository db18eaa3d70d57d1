import type { AuthTokens } from '@/types/backend';
import type { TokenStorage } from '@/types/platform';

export const createMemoryTokenStorage = (): TokenStorage => {
  let storedTokens: AuthTokens | null = null;

  return {
    loadTokens: async () => storedTokens,
    saveTokens: async tokens => {
      storedTokens = { ...tokens };
    },
    clearTokens: async () => {
      storedTokens = null;
    },
  };
};
