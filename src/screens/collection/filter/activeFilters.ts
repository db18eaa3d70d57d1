import type { IconName } from '@/components/base/Icon';
import type { Facet } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';
import { MAX_RATING } from '@/types/records/catalog';
import { describeFacet } from '@/utils/collection/facets';

type ActiveFilter = {
  field: keyof InstrumentFilter;
  icon: IconName;
  label: string;
};

const STATUS_LABELS = { owned: null, sold: 'Sold', all: 'Owned and sold' };

const describeRating = (rating: number): string =>
  rating === MAX_RATING ? `Rated ${rating}` : `Rated ${rating} and up`;

/** Lists the conditions that neither the search field nor the quick chips display. */
export const listActiveFilters = (
  filter: InstrumentFilter,
  facets: Facet[],
): ActiveFilter[] => {
  const activeFilters: ActiveFilter[] = [];
  const addFilter = (
    field: ActiveFilter['field'],
    icon: IconName,
    label: string | null,
  ) => {
    if (label !== null) {
      activeFilters.push({ field, icon, label });
    }
  };

  addFilter('status', 'tag-check-outline', STATUS_LABELS[filter.status]);
  for (const facet of facets) {
    addFilter(facet.field, facet.icon, describeFacet(facet, filter));
  }
  if (filter.minimumRating > 0) {
    addFilter('minimumRating', 'star', describeRating(filter.minimumRating));
  }
  if (filter.onLoanOnly) {
    addFilter('onLoanOnly', 'account-arrow-right-outline', 'On loan');
  }
  if (filter.missingOnly) {
    addFilter('missingOnly', 'alert-outline', 'Missing');
  }
  return activeFilters;
};
