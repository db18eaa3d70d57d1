import type { InstrumentFilter, InstrumentSort } from '@/types/instruments';

/** Matches every owned instrument. */
export const DEFAULT_FILTER: InstrumentFilter = {
  searchText: '',
  status: 'owned',
  category: null,
  typeIds: [],
  brandIds: [],
  locationIds: [],
  tagIds: [],
  favoritesOnly: false,
  minimumRating: 0,
  onLoanOnly: false,
  missingOnly: false,
};

export const SORT_BY_NAME: InstrumentSort = {
  field: 'name',
  direction: 'ascending',
};

export const formatInstrumentName = (
  brandName: string | null,
  model: string,
): string => (brandName === null ? model : `${brandName} ${model}`);
