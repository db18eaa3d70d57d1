import { createContext, type ReactNode } from 'react';

import { StatusBar, useColorScheme } from 'react-native';

import { themes, type Theme, type ThemeMode } from '@/theme/theme';

import { usePreferences } from './PreferencesContext';

export const ThemeContext = createContext<Theme>(themes.dark);

type ThemeProviderProps = {
  /** Overrides the preference for `children` and the status bar. */
  mode?: ThemeMode;
  children: ReactNode;
};

export const ThemeProvider = ({
  mode,
  children,
}: ThemeProviderProps): ReactNode => {
  const { preferences } = usePreferences();
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  const preferredMode =
    preferences.theme === 'system' ? systemMode : preferences.theme;
  const theme = themes[mode ?? preferredMode];

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={theme.mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
};
