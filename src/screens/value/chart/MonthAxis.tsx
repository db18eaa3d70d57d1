import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import { selectLabelIndexes } from '@/utils/value/chartAxis';

import { getPlotX, MAX_AXIS_FONT_SCALE, PLOT_INSET, type Plot } from './plot';

/** A year and its starting month. In a longer range, a month's name is ambiguous. */
const MAX_POINT_COUNT_WITHOUT_YEAR = 13;

const LABEL_WIDTHS = { month: 56, monthAndYear: 88 };

type MonthAxisProps = { plot: Plot };

export const MonthAxis = ({ plot }: MonthAxisProps): ReactNode => {
  const { formatMonth } = useFormatters();
  const dateStyle =
    plot.points.length > MAX_POINT_COUNT_WITHOUT_YEAR
      ? 'monthAndYear'
      : 'month';
  const width = LABEL_WIDTHS[dateStyle];
  const labelIndexes = selectLabelIndexes(
    plot.points.length,
    Math.max(Math.round(plot.width / width), 2),
  );

  return (
    <View style={styles.axis}>
      {plot.points
        .filter((_, index) => labelIndexes.includes(index))
        .map(({ month, xFraction }) => {
          const centeredLeft = getPlotX(plot, xFraction) - width / 2;
          const isCentered = centeredLeft >= 0;
          return (
            <Typography
              key={month}
              variant="caption"
              color="textMuted"
              align={isCentered ? 'center' : undefined}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              style={[
                styles.label,
                { width, left: isCentered ? centeredLeft : PLOT_INSET },
              ]}
            >
              {formatMonth(month, dateStyle)}
            </Typography>
          );
        })}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { height: 20 },
  label: { position: 'absolute', bottom: 0 },
});
