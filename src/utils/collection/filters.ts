import type { CollectionOverview, MatchTotals } from '@/types/collection';
import type { InstrumentFilter, InstrumentSort } from '@/types/instruments';
import { typeCategorySchema, type TypeCategory } from '@/types/records/catalog';

import { pickChangedFields } from '../changes';
import { DEFAULT_FILTER } from '../instruments';

/** True when `filter` has a condition other than the status. */
export const hasConditions = (filter: InstrumentFilter): boolean => {
  const { status, ...conditions } = pickChangedFields(DEFAULT_FILTER, {
    ...filter,
    searchText: filter.searchText.trim(),
  });
  return Object.keys(conditions).length > 0;
};

export const countMatches = (totals: MatchTotals): number =>
  totals.filter.status === 'all'
    ? totals.owned.itemCount + totals.sold.itemCount
    : totals[totals.filter.status].itemCount;

/**
 * Returns the categories from the largest to the smallest. The selected one stays listed after
 * its last item is gone, so that it can be deselected.
 */
export const listCategories = (
  { usedTypes }: CollectionOverview,
  filter: InstrumentFilter,
): TypeCategory[] => {
  const countItems = (category: TypeCategory) =>
    usedTypes
      .filter(({ type }) => type.category === category)
      .filter(
        ({ status }) => filter.status === 'all' || status === filter.status,
      )
      .reduce((sum, { itemCount }) => sum + itemCount, 0);

  return typeCategorySchema.options
    .filter(
      category => category === filter.category || countItems(category) > 0,
    )
    .sort((first, second) => countItems(second) - countItems(first));
};

/** Choosing the current field reverses it. A new field starts at A, or at the highest value. */
export const getNextSort = (
  sort: InstrumentSort,
  field: InstrumentSort['field'],
): InstrumentSort => {
  const isAscending =
    field === sort.field ? sort.direction === 'descending' : field === 'name';
  return { field, direction: isAscending ? 'ascending' : 'descending' };
};
