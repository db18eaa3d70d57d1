import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import { toLocalDate } from '@/utils/dates';

type DateTileProps = { date: string; highlighted: boolean };

export const DateTile = ({ date, highlighted }: DateTileProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { formatDate, formatNumber } = useFormatters();
  const color = highlighted ? 'accent' : 'textMuted';

  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, 'long')}
      style={[styles.tile, highlighted && styles.highlighted]}
    >
      <Typography
        variant="badge"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.month}
      >
        {formatDate(date, 'month')}
      </Typography>
      <Typography variant="title" color={color} style={styles.day}>
        {formatNumber(toLocalDate(date).getDate())}
      </Typography>
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      minWidth: 58,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: colors.surfaceVariant,
    },
    highlighted: { backgroundColor: colors.accentContainer },
    month: { textTransform: 'uppercase' },
    day: { fontSize: 28, lineHeight: 34 },
  });
