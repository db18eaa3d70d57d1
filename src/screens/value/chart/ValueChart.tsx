import { useEffect, useRef, useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { spacing } from '@/theme/theme';
import { calculateAxisTicks, formatAxisTicks } from '@/utils/value/chartAxis';
import type { MonthlyValue } from '@/utils/value/monthlyValues';

import { ChartCursor } from './ChartCursor';
import { ChartLine } from './ChartLine';
import { MonthAxis } from './MonthAxis';
import { MAX_AXIS_FONT_SCALE, PLOT_INSET, toPlotPoints } from './plot';

const PLOT_HEIGHTS = { compact: 132, wide: 220 };

type ValueChartProps = { points: MonthlyValue[] };

export const ValueChart = ({ points }: ValueChartProps): ReactNode => {
  const formatters = useFormatters();
  const plotRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const height = useIsWideWindow() ? PLOT_HEIGHTS.wide : PLOT_HEIGHTS.compact;

  // The first `onLayout` comes too late: the line would wait for the screen's deferred sections.
  useEffect(() => {
    setWidth(plotRef.current?.getBoundingClientRect().width ?? 0);
  }, []);

  const ticks = calculateAxisTicks(points.map(point => point.totalValueCents));
  const plot = { width, height, points: toPlotPoints(points, ticks) };
  const figures = points.map(
    ({ month, totalValueCents }) =>
      `${formatters.formatMonth(month)}, ${formatters.formatMoney(totalValueCents)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Value by month: ${figures.join('; ')}`}
      style={styles.chart}
    >
      <View
        ref={plotRef}
        style={styles.plotColumn}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={{ height }}>
          {width > 0 && (
            <>
              <ChartLine plot={plot} />
              <ChartCursor plot={plot} />
            </>
          )}
        </View>
        <MonthAxis plot={plot} />
      </View>
      <View style={[styles.amountAxis, { height }]}>
        {formatAxisTicks(ticks, formatters).map(label => (
          <Typography
            key={label}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {label}
          </Typography>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plotColumn: { flex: 1, marginLeft: -PLOT_INSET },
  amountAxis: { justifyContent: 'space-between' },
});
