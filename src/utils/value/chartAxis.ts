import type { Formatters } from '../formatters';

const CENTS_PER_UNIT = 100;

/** The margin above and below a flat line, as a fraction of its value. */
const FLAT_LINE_MARGIN = 0.1;

const MAGNITUDES = [
  {
    suffix: 'B',
    cents: 1e9 * CENTS_PER_UNIT,
    resolutionCents: 1e7 * CENTS_PER_UNIT,
  },
  {
    suffix: 'M',
    cents: 1e6 * CENTS_PER_UNIT,
    resolutionCents: 1e4 * CENTS_PER_UNIT,
  },
  {
    suffix: 'k',
    cents: 1e3 * CENTS_PER_UNIT,
    resolutionCents: 1e2 * CENTS_PER_UNIT,
  },
];

export type AxisTicks = [
  topCents: number,
  middleCents: number,
  bottomCents: number,
];

/** Returns three evenly spaced round amounts that enclose `valuesCents`. */
export const calculateAxisTicks = (valuesCents: number[]): AxisTicks => {
  const minimum = Math.min(...valuesCents);
  const maximum = Math.max(...valuesCents);
  const margin = minimum === maximum ? maximum * FLAT_LINE_MARGIN : 0;
  const lowerBound = minimum - margin;
  const upperBound = maximum + margin;

  const halfSpan = Math.max((upperBound - lowerBound) / 2, CENTS_PER_UNIT);
  const roundingUnit = 10 ** Math.floor(Math.log10(halfSpan));
  const bottom = Math.floor(lowerBound / roundingUnit) * roundingUnit;
  const step =
    Math.max(Math.ceil((upperBound - bottom) / 2 / roundingUnit), 1) *
    roundingUnit;
  return [bottom + 2 * step, bottom + step, bottom];
};

/**
 * Abbreviates to `$42.5k` or `$1.25M` when that rounds no tick.
 * Hermes on iOS lacks the compact notation of `Intl`.
 */
export const formatAxisTicks = (
  ticks: AxisTicks,
  { formatMoney, formatNumber }: Formatters,
): string[] => {
  const magnitude = MAGNITUDES.find(({ cents }) => ticks[0] >= cents);
  if (
    !magnitude ||
    ticks.some(tick => tick % magnitude.resolutionCents !== 0)
  ) {
    return ticks.map(tick => formatMoney(tick));
  }
  // Replacing the digit in "$1" or "1 €" keeps the symbol where the locale puts it.
  return ticks.map(tick =>
    formatMoney(CENTS_PER_UNIT).replace(
      formatNumber(1),
      formatNumber(tick / magnitude.cents) +
        (tick === 0 ? '' : magnitude.suffix),
    ),
  );
};

/** Returns at most `maxLabelCount` evenly spaced indexes, the last point's among them. */
export const selectLabelIndexes = (
  pointCount: number,
  maxLabelCount: number,
): number[] => {
  const lastIndex = pointCount - 1;
  const interval = Math.max(Math.ceil(lastIndex / (maxLabelCount - 1)), 1);
  return Array.from({ length: pointCount }, (_, index) => index).filter(
    index => (lastIndex - index) % interval === 0,
  );
};
