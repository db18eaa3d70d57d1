export const darkColors = {
  background: '#14110F',
  surface: '#1F1A17',
  surfaceVariant: '#2A2420',
  selectedSegment: '#14110F',
  divider: '#3A322C',
  outline: '#7D7166',
  text: '#F5EFE7',
  textMuted: '#B3A89C',
  accent: '#F0A441',
  onAccent: '#1A1208',
  accentContainer: '#3B2A15',
  positive: '#6FCF97',
  negative: '#F28B7D',
  negativeContainer: '#3A211D',
  warning: '#F2C94C',
  warningContainer: '#332A14',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type ThemeColors = typeof darkColors;

export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EAE0',
  selectedSegment: '#FFFFFF',
  divider: '#E2D8CB',
  outline: '#8C8073',
  text: '#1F1A17',
  textMuted: '#675C51',
  accent: '#955000',
  onAccent: '#FFFFFF',
  accentContainer: '#FBE8CC',
  positive: '#1B6E41',
  negative: '#B0342A',
  negativeContainer: '#FBE6E2',
  warning: '#7A5A00',
  warningContainer: '#FAF0CD',
  scrim: 'rgba(20, 17, 15, 0.55)',
  shadow: 'rgba(31, 26, 23, 0.16)',
};
