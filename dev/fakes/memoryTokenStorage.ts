import type { AuthTokens, TokenStorage } from '@/types/platform';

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
