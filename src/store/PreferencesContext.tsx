import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  savePreferences,
} from '@/services/preferences';
import type { PreferenceStorage } from '@/types/platform';
import type { Preferences } from '@/types/preferences';

type PreferencesContextValue = {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
};

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

type PreferencesProviderProps = {
  storage: PreferenceStorage;
  children: ReactNode;
};

/** Renders nothing until the preferences load, so the first frame has the right theme. */
export const PreferencesProvider = ({
  storage,
  children,
}: PreferencesProviderProps): ReactNode => {
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  // Preferences hold no user data, so a storage failure does not stop the app.
  useEffect(() => {
    loadPreferences(storage).then(setPreferences, () =>
      setPreferences(DEFAULT_PREFERENCES),
    );
  }, [storage]);

  useEffect(() => {
    if (preferences !== null) {
      savePreferences(storage, preferences).catch((error: unknown) =>
        console.warn('Saving preferences failed', error),
      );
    }
  }, [storage, preferences]);

  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) =>
      setPreferences(current => current && { ...current, ...changes }),
    [],
  );
  const value = useMemo(
    () => preferences && { preferences, updatePreferences },
    [preferences, updatePreferences],
  );

  return (
    value && <PreferencesContext value={value}>{children}</PreferencesContext>
  );
};

export const usePreferences = (): PreferencesContextValue => {
  const value = useContext(PreferencesContext);
  if (value === null) {
    throw new Error('usePreferences requires a PreferencesProvider ancestor');
  }
  return value;
};
