import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

// The package's root module requires a gradient library that this chart does not use.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { getPlotX, getPlotY, PLOT_INSET, type Plot } from './plot';

const RULE_FRACTIONS = [0, 0.5, 1];

type ChartLineProps = { plot: Plot };

export const ChartLine = ({ plot }: ChartLineProps): ReactNode => {
  const { colors } = useTheme();
  const { width, height, points } = plot;

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {RULE_FRACTIONS.map(fraction => (
          <Line
            key={fraction}
            x1={getPlotX(plot, 0)}
            x2={getPlotX(plot, 1)}
            y1={getPlotY(plot, fraction)}
            y2={getPlotY(plot, fraction)}
            stroke={colors.outline}
            strokeOpacity={0.4}
            strokeDasharray="3 4"
          />
        ))}
      </Svg>
      {points.length > 1 && (
        <LineChart
          areaChart
          disableScroll
          hideAxesAndRules
          hideDataPoints
          // Even without `isAnimated`, the library runs its entrance animations for four seconds.
          animationDuration={0}
          data={points.map(point => ({ value: point.yFraction }))}
          maxValue={1}
          width={width}
          height={height - 2 * PLOT_INSET}
          initialSpacing={PLOT_INSET}
          endSpacing={PLOT_INSET}
          spacing={(width - 2 * PLOT_INSET) / (points.length - 1)}
          // The library draws `maxValue` one point above the end of this extra height.
          yAxisExtraHeight={PLOT_INSET + 1}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          color={colors.accent}
          thickness={2.5}
          strokeLinecap="round"
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.32}
          endOpacity={0}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
});
