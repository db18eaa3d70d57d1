import { useEffect, useState } from 'react';

import { useNavigation, useRoute } from '@react-navigation/native';

import { usePreferences } from '@/store/PreferencesContext';
import type { InstrumentFilter, InstrumentSort } from '@/types/instruments';
import type { TabRouteProps } from '@/types/navigation';
import { DEFAULT_FILTER } from '@/utils/instruments';

export type CollectionCriteria = {
  filter: InstrumentFilter;
  sort: InstrumentSort;
  updateFilter: (changes: Partial<InstrumentFilter>) => void;
  /** Conditions that `overrides` omits take their defaults. */
  resetFilter: (overrides?: Partial<InstrumentFilter>) => void;
  setSort: (sort: InstrumentSort) => void;
};

type RouteProps = TabRouteProps<'Collection'>;

/** The sort survives a restart. The filter does not, and the route's `filter` param replaces it. */
export const useCollectionCriteria = (): CollectionCriteria => {
  const navigation = useNavigation<RouteProps['navigation']>();
  const requestedFilter = useRoute<RouteProps['route']>().params?.filter;
  const { preferences, updatePreferences } = usePreferences();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const resetFilter: CollectionCriteria['resetFilter'] = overrides =>
    setFilter({ ...DEFAULT_FILTER, ...overrides });

  const [appliedFilter, setAppliedFilter] = useState<typeof requestedFilter>();
  if (requestedFilter !== appliedFilter) {
    setAppliedFilter(requestedFilter);
    if (requestedFilter !== undefined) {
      resetFilter(requestedFilter);
    }
  }
  // Clearing the param keeps a later mount from applying it again.
  useEffect(() => {
    if (requestedFilter !== undefined) {
      navigation.setParams({ filter: undefined });
    }
  }, [navigation, requestedFilter]);

  return {
    filter,
    sort: preferences.collectionSort,
    updateFilter: changes => setFilter(current => ({ ...current, ...changes })),
    resetFilter,
    setSort: collectionSort => updatePreferences({ collectionSort }),
  };
};
