import type { Formatters } from '../formatters';

const CENTS_PER_UNIT = 100;

/** The margin above and below a flat line, as a fraction of its value. */
const FLAT_LINE_MARGIN = 0.1;

/** `resolutionCents` is the value of the last digit that a label may show. */
const MAGNITUDES = [
  { suffix: 'B', cents: 1e11, resolutionCents: 1e9 },
  { suffix: 'M', cents: 1e8, resolutionCents: 1e6 },
  { suffix: 'k', cents: 1e5, resolutionCents: 1e4 },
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
  const magnitude = MAGNITUDES.find(
    ({ cents, resolutionCents }) =>
      ticks[0] >= cents && ticks.every(tick => tick % resolutionCents === 0),
  );
  if (!magnitude) {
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

/** Returns at most `maxLabelCount` evenly spread indexes, from the first point to the last. */
export const selectLabelIndexes = (
  pointCount: number,
  maxLabelCount: number,
): number[] => {
  const lastIndex = pointCount - 1;
  if (lastIndex === 0) {
    return [0];
  }
  const intervalLength = Math.ceil(lastIndex / (maxLabelCount - 1));
  const intervalCount = Math.ceil(lastIndex / intervalLength);
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    Math.round((index * lastIndex) / intervalCount),
  );
};
