import type { PreferenceStorage } from '@/types/platform';

const KEY_PREFIX = 'preference:';

export const browserPreferenceStorage: PreferenceStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  clear: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key)),
};
