import { textVariants } from '@/theme/typography';
import type { AxisTicks } from '@/utils/value/chartAxis';
import type { MonthlyValue } from '@/utils/value/monthlyValues';

/** The margin around the plotted area. It centers the outer rules on their labels. */
export const PLOT_INSET = textVariants.caption.lineHeight / 2;

export const MAX_AXIS_FONT_SCALE = 1.2;

/** The fractions run from 0 to 1, from the left and from the bottom. */
export type PlotPoint = MonthlyValue & { xFraction: number; yFraction: number };

export type Plot = { width: number; height: number; points: PlotPoint[] };

export const toPlotPoints = (
  values: MonthlyValue[],
  [topCents, , bottomCents]: AxisTicks,
): PlotPoint[] =>
  values.map((value, index) => ({
    ...value,
    xFraction: values.length === 1 ? 0.5 : index / (values.length - 1),
    yFraction: (value.totalValueCents - bottomCents) / (topCents - bottomCents),
  }));

export const getPlotX = ({ width }: Plot, xFraction: number): number =>
  PLOT_INSET + xFraction * (width - 2 * PLOT_INSET);

export const getPlotY = ({ height }: Plot, yFraction: number): number =>
  PLOT_INSET + (1 - yFraction) * (height - 2 * PLOT_INSET);

export const findNearestPoint = (plot: Plot, x: number): PlotPoint => {
  const getDistance = (point: PlotPoint) =>
    Math.abs(getPlotX(plot, point.xFraction) - x);
  return plot.points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
};
