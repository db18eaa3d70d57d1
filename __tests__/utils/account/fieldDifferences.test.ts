import { listFieldDifferences } from '@/utils/account/fieldDifferences';
import { createFormatters } from '@/utils/formatters';

const context = {
  formatters: createFormatters(
    { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
    'USD',
  ),
  namesById: new Map([
    ['tag-1', 'Tour'],
    ['tag-2', 'Vintage'],
  ]),
};

it.each([
  [{ purchasePriceCents: 80_050 }, 'Purchase price', '$800.50'],
  [{ purchaseDate: '2026-03-04' }, 'Purchase date', 'Mar 4, 2026'],
  [{ condition: 'very_good' }, 'Condition', 'Very good'],
  [{ favorite: false }, 'Favorite', 'No'],
  [{ tagIds: ['tag-1', 'tag-2'] }, 'Tags', 'Tour, Vintage'],
  [{ guitarSpecs: { bodyWood: 'Ash' } }, 'Body wood', 'Ash'],
  [{ ampSettings: [{ key: 'Gain', value: '6' }] }, 'Amp settings', 'Gain 6'],
])('shows %j as "%s: %s"', (data, label, replacedText) => {
  expect(listFieldDifferences(data, {}, context)).toEqual([
    { label, replacedText, currentText: 'Not set' },
  ]);
});

it('omits equal fields and timestamps', () => {
  const replaced = { model: 'Jaguar', estimatedValueUpdatedAt: 1 };
  const current = { model: 'Jaguar', estimatedValueUpdatedAt: 2 };

  expect(listFieldDifferences(replaced, current, context)).toEqual([]);
});
