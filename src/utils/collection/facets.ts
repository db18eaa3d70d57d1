import type { Facet, FacetOption } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';

const MAX_LISTED_NAME_COUNT = 2;

export const listSelectedOptions = (
  { field, options }: Facet,
  filter: InstrumentFilter,
): FacetOption[] => {
  const selectedIds = new Set(filter[field]);
  return options.filter(({ ids }) => ids.some(id => selectedIds.has(id)));
};

/** Returns the change to `filter` that selects or deselects the option with `optionId`. */
export const toggleOption = (
  facet: Facet,
  filter: InstrumentFilter,
  optionId: string,
): Partial<InstrumentFilter> => {
  const selectedOptions = listSelectedOptions(facet, filter);
  const nextOptions = facet.options.filter(option => {
    const isSelected = selectedOptions.includes(option);
    return option.id === optionId ? !isSelected : isSelected;
  });
  return { [facet.field]: nextOptions.flatMap(option => option.ids) };
};

/** Such as `Fender, Gibson +2`. Null when the facet has no condition. */
export const describeFacet = (
  facet: Facet,
  filter: InstrumentFilter,
): string | null => {
  if (filter[facet.field].length === 0) {
    return null;
  }
  const names = listSelectedOptions(facet, filter).map(option => option.name);
  if (names.length === 0) {
    return `${facet.title} no longer in use`;
  }
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const remainingCount = names.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0 ? `${listedNames} +${remainingCount}` : listedNames;
};
