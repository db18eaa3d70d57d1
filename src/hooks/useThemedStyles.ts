import type { Theme, ThemeMode } from '@/theme/theme';

import { useTheme } from './useTheme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const styleCaches: Record<ThemeMode, WeakMap<object, unknown>> = {
  dark: new WeakMap(),
  light: new WeakMap(),
};

const getStyles = <Styles>(
  createStyles: StyleFactory<Styles>,
  theme: Theme,
): Styles => {
  const cache = styleCaches[theme.mode];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  // A WeakMap cannot express that each value is the return type of its key.
  return cache.get(createStyles) as Styles;
};

/** Runs a module-level `createStyles` once per theme, for all component instances. */
export const useThemedStyles = <Styles>(
  createStyles: StyleFactory<Styles>,
): Styles => getStyles(createStyles, useTheme());
