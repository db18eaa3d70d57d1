import { darkColors, lightColors, type ThemeColors } from './colors';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
};

export const radius = { small: 8, control: 12, card: 16, sheet: 24, full: 999 };

export const sizes = {
  touchTarget: 48,
  tabBarHeight: 60,
  maxContentWidth: 640,
  wideWindowWidth: 700,
};

export type ThemeMode = 'dark' | 'light';

export type Theme = {
  mode: ThemeMode;
  colors: ThemeColors;
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
};

export const themes: Record<ThemeMode, Theme> = {
  dark: { mode: 'dark', colors: darkColors, spacing, radius, sizes },
  light: { mode: 'light', colors: lightColors, spacing, radius, sizes },
};
