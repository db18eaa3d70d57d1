import type { ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { SearchField } from '@/components/controls/SearchField';
import type { CollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import { spacing } from '@/theme/theme';
import type { CollectionOverview, Facet } from '@/types/collection';
import { DEFAULT_FILTER } from '@/utils/instruments';

import { listActiveFilters } from './activeFilters';
import { QuickChips } from './QuickChips';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 350;

type FilterBarProps = {
  criteria: CollectionCriteria;
  overview: CollectionOverview;
  facets: Facet[];
  onOpenSheet: () => void;
};

export const FilterBar = ({
  criteria,
  overview,
  facets,
  onOpenSheet,
}: FilterBarProps): ReactNode => {
  const { filter, updateFilter } = criteria;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_PLACEHOLDER;
  const activeFilters = listActiveFilters(filter, facets);

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          value={filter.searchText}
          onChangeText={searchText => updateFilter({ searchText })}
          placeholder={isNarrow ? 'Search gear' : 'Search brand, model, serial'}
          style={styles.searchField}
        />
        <IconButton
          icon="tune-variant"
          label="Filter and sort"
          badgeCount={activeFilters.length}
          onPress={onOpenSheet}
        />
      </View>
      <QuickChips criteria={criteria} overview={overview} />
      {activeFilters.length > 0 && (
        <ChipRow wrap>
          {activeFilters.map(({ field, icon, label }) => (
            <Chip
              key={field}
              role="button"
              aria-label={`Remove filter: ${label}`}
              label={label}
              icon={icon}
              trailingIcon="close"
              selected
              onPress={() => updateFilter({ [field]: DEFAULT_FILTER[field] })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
