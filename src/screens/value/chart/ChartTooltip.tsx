import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

import { MAX_AXIS_FONT_SCALE, type PlotPoint } from './plot';

type ChartTooltipProps = { point: PlotPoint };

/** Occupies the half of the plot that `point` is not in. Its spacers keep it inside the edges. */
export const ChartTooltip = ({ point }: ChartTooltipProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { formatMonth, formatMoney } = useFormatters();

  return (
    <View
      style={[styles.track, point.yFraction > 0.5 ? styles.bottom : styles.top]}
    >
      <View style={{ flexGrow: point.xFraction }} />
      <View style={styles.tooltip}>
        <Typography
          variant="tab"
          color="background"
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        >
          {formatMonth(point.month)}
        </Typography>
        <Typography
          variant="bodyStrong"
          color="background"
          tabular
          maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        >
          {formatMoney(point.totalValueCents)}
        </Typography>
      </View>
      <View style={{ flexGrow: 1 - point.xFraction }} />
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
    top: { top: 0 },
    bottom: { bottom: spacing.xs },
    tooltip: {
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingTop: 6,
      paddingBottom: spacing.xs,
      borderRadius: radius.small,
      backgroundColor: colors.text,
    },
  });
