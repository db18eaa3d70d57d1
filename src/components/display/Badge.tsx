import type { ReactNode } from 'react';

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { radius, spacing } from '@/theme/theme';

type BadgeTone = 'neutral' | 'accent' | 'positive' | 'warning' | 'negative';

const TONE_COLORS: Record<
  BadgeTone,
  { background: ColorName; foreground: ColorName }
> = {
  neutral: { background: 'surfaceVariant', foreground: 'textMuted' },
  accent: { background: 'accentContainer', foreground: 'accent' },
  positive: { background: 'surfaceVariant', foreground: 'positive' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  negative: { background: 'negativeContainer', foreground: 'negative' },
};

type BadgeProps = {
  label: string;
  icon?: IconName;
  tone?: BadgeTone;
  style?: StyleProp<ViewStyle>;
};

export const Badge = ({
  label,
  icon,
  tone = 'neutral',
  style,
}: BadgeProps): ReactNode => {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
