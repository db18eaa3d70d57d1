import type { PreferenceStorage } from '@/types/platform';

export const createMemoryPreferenceStorage = (): PreferenceStorage => {
  const values = new Map<string, string>();

  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    clear: async () => values.clear(),
  };
};
