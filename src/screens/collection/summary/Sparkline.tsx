import { useId, type ReactNode } from 'react';

import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 44;
const DOT_RADIUS = 4;
const LINE_LEFT = 1;
const LINE_BOTTOM = 32;

/** `values` needs at least two elements. */
type SparklineProps = { values: number[]; width: number };

export const Sparkline = ({ values, width }: SparklineProps): ReactNode => {
  const { accent } = useTheme().colors;
  const gradientId = useId();
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  const lineRight = width - DOT_RADIUS;
  const stepWidth = (lineRight - LINE_LEFT) / (values.length - 1);
  const points = values.map((value, index) => {
    const fraction = range === 0 ? 0.5 : (value - minimum) / range;
    return {
      x: LINE_LEFT + index * stepWidth,
      y: LINE_BOTTOM - fraction * (LINE_BOTTOM - DOT_RADIUS),
    };
  });
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accent} stopOpacity={0.32} />
          <Stop offset={1} stopColor={accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon
        points={`${LINE_LEFT},${HEIGHT} ${linePoints} ${lineRight},${HEIGHT}`}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={lineRight}
        cy={points.at(-1)?.y}
        r={DOT_RADIUS}
        fill={accent}
      />
    </Svg>
  );
};
