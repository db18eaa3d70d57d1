import type { StringSet } from '@/types/history';
import type { TuningFamily } from '@/types/tunings';

const BOWED_FAMILIES: (TuningFamily | null)[] = ['violin', 'viola', 'cello'];
const BOWED_BRANDS = ['Thomastik', 'Pirastro', 'Larsen', 'D’Addario', 'Jargar'];
const PLUCKED_BRANDS = [
  'D’Addario',
  'Ernie Ball',
  'Elixir',
  'Martin',
  'DR',
  'GHS',
  'Rotosound',
  'La Bella',
  'Stringjoy',
  'Dunlop',
  'Savarez',
  'Aquila',
];

const GAUGE_NAMES = ['Light', 'Medium', 'Heavy'];

/** Keyed by family and string count. */
const NUMERIC_GAUGES: Record<string, string[]> = {
  'guitar-6': ['9–42', '10–46', '10–52', '11–49', '12–53', '13–56'],
  'guitar-7': ['9–54', '10–59', '11–64'],
  'guitar-8': ['9–65', '9–80', '10–74'],
  'guitar-12': ['10–47', '12–52'],
  'baritone-6': ['13–62', '14–68'],
  'bass-4': ['40–100', '45–100', '45–105', '50–105'],
  'bass-5': ['40–125', '45–130'],
  'bass-6': ['32–130'],
};

export const listCommonStringBrands = (
  family: TuningFamily | null,
): string[] =>
  BOWED_FAMILIES.includes(family) ? BOWED_BRANDS : PLUCKED_BRANDS;

export const listCommonGauges = (
  family: TuningFamily | null,
  stringCount: number,
): string[] => [
  ...(NUMERIC_GAUGES[`${family}-${stringCount}`] ?? []),
  ...GAUGE_NAMES,
];

export const formatStringSetName = ({
  brand,
  gauge,
  stringCount,
}: StringSet): string =>
  `${brand} ${gauge}`.trim() || `${stringCount}-string set`;
