import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { StarRatingInput } from '@/components/controls/StarRating';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { RowGroup } from '@/components/layout/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { CollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { CollectionOverview, Facet } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';
import { DEFAULT_COLLECTION_SORT } from '@/types/preferences';

import { FacetRow } from './FacetRow';
import { SortControl } from './SortControl';

const STATUS_OPTIONS: Option<InstrumentFilter['status']>[] = [
  { value: 'owned', label: 'Owned' },
  { value: 'sold', label: 'Sold' },
  { value: 'all', label: 'All' },
];

type FilterSheetProps = {
  visible: boolean;
  criteria: CollectionCriteria;
  overview: CollectionOverview;
  facets: Facet[];
  matchCount: number;
  onClose: () => void;
};

/** Each change applies at once, so no way of closing the sheet loses one. */
export const FilterSheet = ({
  visible,
  criteria,
  overview,
  facets,
  matchCount,
  onClose,
}: FilterSheetProps): ReactNode => {
  const { formatCount } = useFormatters();
  const { filter, sort, updateFilter, resetFilter, setSort } = criteria;

  const resetCriteria = () => {
    resetFilter({ searchText: filter.searchText });
    setSort(DEFAULT_COLLECTION_SORT);
  };

  return (
    <BottomSheet
      visible={visible}
      title="Filter and sort"
      headerAction={{ label: 'Reset', onPress: resetCriteria }}
      footer={
        <Button
          label={`Show ${formatCount(matchCount, 'item')}`}
          variant={matchCount === 0 ? 'secondary' : 'primary'}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <FieldFrame label="Sort by">
        <SortControl sort={sort} onChange={setSort} />
      </FieldFrame>
      <FieldFrame label="Status">
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={status => updateFilter({ status })}
        />
      </FieldFrame>
      <RowGroup variant="plain">
        {facets.map(facet => (
          <FacetRow key={facet.field} facet={facet} criteria={criteria} />
        ))}
        <SwitchRow
          title="Favorites only"
          value={filter.favoritesOnly}
          onChange={favoritesOnly => updateFilter({ favoritesOnly })}
        />
        {(overview.hasItemsOnLoan || filter.onLoanOnly) && (
          <SwitchRow
            title="On loan"
            value={filter.onLoanOnly}
            onChange={onLoanOnly => updateFilter({ onLoanOnly })}
          />
        )}
        {(overview.hasMissingItems || filter.missingOnly) && (
          <SwitchRow
            title="Missing"
            value={filter.missingOnly}
            onChange={missingOnly => updateFilter({ missingOnly })}
          />
        )}
        <View style={styles.ratingRow}>
          <Typography style={styles.ratingLabel}>Rating at least</Typography>
          <StarRatingInput
            label="Rating at least"
            value={filter.minimumRating}
            onChange={minimumRating => updateFilter({ minimumRating })}
          />
        </View>
      </RowGroup>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  ratingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  ratingLabel: { flexGrow: 1, paddingVertical: spacing.md },
});
