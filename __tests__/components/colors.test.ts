import { darkColors, lightColors } from '@/theme/colors';

const calculateLuminance = hex => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (foreground, background) => {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_COLORS = [
  'text',
  'textMuted',
  'accent',
  'positive',
  'negative',
  'warning',
];
const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceVariant',
  'selectedSegment',
  'accentContainer',
  'negativeContainer',
  'warningContainer',
];

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s colors', (_mode, colors) => {
  const listFailingBackgrounds = (foreground, backgrounds, minContrast) =>
    backgrounds.filter(
      background =>
        calculateContrast(colors[foreground], colors[background]) < minContrast,
    );

  it.each(TEXT_COLORS)(
    'gives %s a contrast of 4.5 on every background',
    textColor => {
      expect(listFailingBackgrounds(textColor, BACKGROUNDS, 4.5)).toEqual([]);
    },
  );

  it('gives the label of a filled button a contrast of 4.5', () => {
    expect(
      listFailingBackgrounds('onAccent', ['accent', 'negative'], 4.5),
    ).toEqual([]);
  });

  it('gives input borders a contrast of 3', () => {
    expect(
      listFailingBackgrounds('outline', ['background', 'surface'], 3),
    ).toEqual([]);
  });
});
