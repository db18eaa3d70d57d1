import { useRef, useState, type ReactNode } from 'react';

import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { ChartTooltip } from './ChartTooltip';
import {
  findNearestPoint,
  getPlotX,
  getPlotY,
  PLOT_INSET,
  type Plot,
} from './plot';

type ChartCursorProps = { plot: Plot };

/** Marks the last point until a touch selects another. Dragging does not render the line again. */
export const ChartCursor = ({ plot }: ChartCursorProps): ReactNode => {
  const { colors } = useTheme();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  // On Android, `locationX` changes its origin when a drag leaves the view.
  const originPageXRef = useRef(0);

  const selectedPoint = plot.points.find(
    ({ month }) => month === selectedMonth,
  );
  const markedPoint = selectedPoint ?? findNearestPoint(plot, plot.width);
  const x = getPlotX(plot, markedPoint.xFraction);
  const y = getPlotY(plot, markedPoint.yFraction);

  const selectMonth = ({ nativeEvent }: GestureResponderEvent) =>
    setSelectedMonth(
      findNearestPoint(plot, nativeEvent.pageX - originPageXRef.current).month,
    );

  const startSelection = (event: GestureResponderEvent) => {
    originPageXRef.current =
      event.nativeEvent.pageX - event.nativeEvent.locationX;
    selectMonth(event);
  };

  return (
    <>
      <Svg
        width={plot.width}
        height={plot.height}
        style={StyleSheet.absoluteFill}
      >
        {selectedPoint && (
          <Line
            x1={x}
            x2={x}
            y1={getPlotY(plot, 0)}
            y2={getPlotY(plot, 1)}
            stroke={colors.outline}
          />
        )}
        <Circle
          cx={x}
          cy={y}
          r={PLOT_INSET}
          fill={colors.accent}
          opacity={0.2}
        />
        <Circle cx={x} cy={y} r={4.5} fill={colors.accent} />
      </Svg>
      {selectedPoint && <ChartTooltip point={selectedPoint} />}
      <View
        testID="value-plot-touch-area"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startSelection}
        onResponderMove={selectMonth}
        onResponderTerminate={() => setSelectedMonth(null)}
      />
    </>
  );
};
