import type { ReactNode } from 'react';

import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { textVariants, type TextVariant } from '@/theme/typography';

// Display sizes scale less than body text, as they do in the system's own text styles.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  title: 1.3,
  heading: 1.6,
};

type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that amounts in rows align. */
  tabular?: boolean;
};

export const Typography = ({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  ...textProps
}: TypographyProps): ReactNode => {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        textVariants[variant],
        { color: colors[color] },
        align && styles[align],
        tabular && styles.tabular,
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // iOS scales only the font, so a line height that exceeds the rounded frame shrinks it to 4 points.
  fitted: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
