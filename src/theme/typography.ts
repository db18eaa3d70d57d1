import type { TextStyle } from 'react-native';

/** Each value is both the file name (Android) and the PostScript name (iOS). */
const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  display: 'Fraunces-SemiBold',
};

const { regular, medium, semiBold, display } = fontFamilies;

export const textVariants = {
  figure: { fontFamily: display, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: display, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: display, fontSize: 21, lineHeight: 28 },
  subheading: { fontFamily: semiBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
