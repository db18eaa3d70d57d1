import { calculateColumnCount } from '@/utils/collection/columns';

it.each([
  ['grid', 320, 1, 2],
  ['grid', 390, 1.3, 2],
  ['grid', 390, 2, 1],
  ['grid', 820, 1, 4],
  ['grid', 1280, 1, 6],
  ['list', 320, 2, 1],
  ['list', 820, 1, 2],
  ['list', 1280, 1, 3],
] as const)(
  'lays out a %s at width %d and font scale %d in %d columns',
  (layout, width, fontScale, expected) => {
    expect(calculateColumnCount(layout, { width, fontScale })).toBe(expected);
  },
);
