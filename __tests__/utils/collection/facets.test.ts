import type { Facet } from '@/types/collection';
import { describeFacet, toggleOption } from '@/utils/collection/facets';
import { DEFAULT_FILTER } from '@/utils/instruments';

const BRAND_FACET: Facet = {
  field: 'brandIds',
  title: 'Brand',
  icon: 'tag',
  options: [
    { id: 'fender', ids: ['fender', 'fender-duplicate'], name: 'Fender' },
    { id: 'gibson', ids: ['gibson'], name: 'Gibson' },
    { id: 'vox', ids: ['vox'], name: 'Vox' },
  ],
};

it('selects every record that shares the option’s name', () => {
  expect(toggleOption(BRAND_FACET, DEFAULT_FILTER, 'fender')).toEqual({
    brandIds: ['fender', 'fender-duplicate'],
  });
});

it('deselects one option and keeps the others', () => {
  const filter = { ...DEFAULT_FILTER, brandIds: ['fender-duplicate', 'vox'] };

  expect(toggleOption(BRAND_FACET, filter, 'fender')).toEqual({
    brandIds: ['vox'],
  });
});

it.each([
  [[], null],
  [['gibson', 'fender'], 'Fender, Gibson'],
  [['fender', 'gibson', 'vox'], 'Fender, Gibson +1'],
  [['deleted'], 'Brand no longer in use'],
])('describes the ids %j as %j', (brandIds, expected) => {
  expect(describeFacet(BRAND_FACET, { ...DEFAULT_FILTER, brandIds })).toBe(
    expected,
  );
});
