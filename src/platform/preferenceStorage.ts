import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { PreferenceStorage } from '@/types/platform';

export const createPreferenceStorage = (): PreferenceStorage => {
  const storage = createAsyncStorage('preferences');
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    clear: () => storage.clear(),
  };
};
