import type { CollectionOverview } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';
import { defineType } from '@/utils/builtInTypes';
import { hasConditions, listCategories } from '@/utils/collection/filters';
import { DEFAULT_FILTER } from '@/utils/instruments';

const OVERVIEW: CollectionOverview = {
  itemCount: 9,
  ownedCount: 4,
  usedTypes: [
    { type: defineType('amp', 'Amp', 'amps'), status: 'owned', itemCount: 3 },
    {
      type: defineType('bass', 'Bass', 'guitars'),
      status: 'owned',
      itemCount: 1,
    },
    { type: defineType('keys', 'Keys', 'keys'), status: 'sold', itemCount: 5 },
  ],
  hasItemsOnLoan: false,
  usedBrandIds: [],
  hasMissingItems: false,
};

it.each<[Partial<InstrumentFilter>, string[]]>([
  [{}, ['amps', 'guitars']],
  [{ status: 'sold' }, ['keys']],
  [{ status: 'all' }, ['keys', 'amps', 'guitars']],
  [{ category: 'drums' }, ['amps', 'guitars', 'drums']],
])('lists the categories for %j from the largest', (conditions, expected) => {
  expect(
    listCategories(OVERVIEW, { ...DEFAULT_FILTER, ...conditions }),
  ).toEqual(expected);
});

it('does not count a blank search text as a condition', () => {
  expect(hasConditions({ ...DEFAULT_FILTER, searchText: '  ' })).toBe(false);
});
