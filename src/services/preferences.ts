import type { PreferenceStorage } from '@/types/platform';
import { preferencesSchema, type Preferences } from '@/types/preferences';

const STORAGE_KEY = 'preferences';

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export const loadPreferences = async (
  storage: PreferenceStorage,
): Promise<Preferences> =>
  preferencesSchema.parse(
    JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'),
  );

export const savePreferences = (
  storage: PreferenceStorage,
  preferences: Preferences,
): Promise<void> => storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
