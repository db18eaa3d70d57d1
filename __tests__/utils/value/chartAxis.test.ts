import fc from 'fast-check';

import { createFormatters } from '@/utils/formatters';
import {
  calculateAxisTicks,
  formatAxisTicks,
  selectLabelIndexes,
} from '@/utils/value/chartAxis';

const formatLabels = (
  valuesCents: number[],
  languageTag = 'en-US',
  currencyCode = 'USD',
) =>
  formatAxisTicks(
    calculateAxisTicks(valuesCents),
    createFormatters(
      { languageTag, currencyCode, decimalSeparator: '.' },
      currencyCode,
    ),
  );

it.each([
  ['abbreviates thousands', [4_270_000, 4_790_000], ['$48k', '$45k', '$42k']],
  [
    'abbreviates millions',
    [120_000_000, 129_000_000],
    ['$1.3M', '$1.25M', '$1.2M'],
  ],
  ['gives zero no suffix', [0, 400_000], ['$4k', '$2k', '$0']],
  ['centers a flat line', [95_000, 95_000], ['$1,050', '$950', '$850']],
  ['has a height when every value is zero', [0], ['$2', '$1', '$0']],
  [
    'keeps the digits that tell close ticks apart',
    [4_821_000, 4_823_000],
    ['$48,230', '$48,220', '$48,210'],
  ],
])('%s', (_, valuesCents, expected) => {
  expect(formatLabels(valuesCents)).toEqual(expected);
});

it('keeps the locale’s symbol position and decimal separator', () => {
  expect(formatLabels([4_200_000, 4_300_000], 'de-DE', 'EUR')).toEqual([
    '43k\u00A0€',
    '42,5k\u00A0€',
    '42k\u00A0€',
  ]);
});

it('encloses any values between distinct, non-negative ticks', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 0, max: 1e14 }), {
    minLength: 1,
    maxLength: 24,
  });

  fc.assert(
    fc.property(valuesArbitrary, values => {
      const [top, , bottom] = calculateAxisTicks(values);
      return (
        bottom >= 0 &&
        bottom < top &&
        values.every(value => bottom <= value && value <= top)
      );
    }),
    { seed: 1 },
  );
});

it.each([
  [1, 5, [0]],
  [2, 5, [0, 1]],
  [7, 5, [0, 2, 4, 6]],
  [13, 5, [0, 3, 6, 9, 12]],
  [24, 3, [0, 12, 23]],
])(
  'labels %i points with at most %i months',
  (pointCount, maxLabelCount, expected) => {
    expect(selectLabelIndexes(pointCount, maxLabelCount)).toEqual(expected);
  },
);
