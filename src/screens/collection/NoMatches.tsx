import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/states/EmptyState';
import type { CollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import { useFormatters } from '@/hooks/useFormatters';
import type { MatchTotals } from '@/types/collection';
import { countMatches, hasConditions } from '@/utils/collection/filters';
import { TINTS } from '@/utils/finishes';

type NoMatchesProps = { totals: MatchTotals; criteria: CollectionCriteria };

export const NoMatches = ({
  totals,
  criteria: { updateFilter, resetFilter },
}: NoMatchesProps): ReactNode => {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  // The totals and the first page of a new search arrive separately.
  if (countMatches(totals) > 0) {
    return null;
  }

  const soldCount = totals.sold.itemCount;
  const clearAction = { label: 'Clear filters', onPress: () => resetFilter() };
  const showSoldAction = {
    label: `Show ${formatCount(soldCount, 'sold item')}`,
    onPress: () => updateFilter({ status: 'sold' }),
  };

  if (soldCount === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No matches — clear filters"
        action={clearAction}
      />
    );
  }
  if (hasConditions(totals.filter)) {
    return (
      <EmptyState
        icon="tag-check-outline"
        title="Only sold gear matches"
        action={showSoldAction}
        secondaryAction={clearAction}
      />
    );
  }
  return (
    <EmptyState
      artwork={{ illustration: 'road-case', tint: TINTS.black }}
      title="Everything is sold"
      message="Its photos and history are still here."
      action={{
        label: 'Add your next instrument',
        onPress: () =>
          navigation.navigate('InstrumentEditor', { mode: 'create' }),
      }}
      secondaryAction={showSoldAction}
    />
  );
};
