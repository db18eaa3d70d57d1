import { Appearance } from 'react-native';

import { systemAppearance } from '@/platform/systemAppearance';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('applies the %s theme as the color scheme %s', (theme, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
