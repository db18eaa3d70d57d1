import { useState, type ReactNode } from 'react';

import { hashKey } from '@tanstack/react-query';

import { ErrorState } from '@/components/states/ErrorState';
import type { CollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import { useFacets } from '@/hooks/collection/useFacets';
import { useMatchTotals } from '@/hooks/collection/useMatchTotals';
import type { Selection } from '@/hooks/collection/useSelection';
import { useReminderCounts } from '@/hooks/custody/useReminders';
import { useInstrumentSearch } from '@/hooks/records/useInstrumentSearch';
import { AttentionRow } from '@/screens/custody/attention/AttentionRow';
import type { CollectionOverview } from '@/types/collection';
import { countMatches, hasConditions } from '@/utils/collection/filters';

import { CollectionSkeleton } from './CollectionSkeleton';
import { FilterBar } from './filter/FilterBar';
import { FilterSheet } from './filter/FilterSheet';
import { InstrumentList } from './list/InstrumentList';
import { NoMatches } from './NoMatches';
import { TotalsHeader } from './summary/TotalsHeader';

type CollectionBrowserProps = {
  overview: CollectionOverview;
  criteria: CollectionCriteria;
  selection: Selection;
};

export const CollectionBrowser = ({
  overview,
  criteria,
  selection,
}: CollectionBrowserProps): ReactNode => {
  const { filter, sort } = criteria;
  const search = useInstrumentSearch(filter, sort);
  const totalsQuery = useMatchTotals(filter);
  const remindersQuery = useReminderCounts();
  const facets = useFacets(overview);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const totals = totalsQuery.data;

  if (search.isError || totalsQuery.isError) {
    return (
      <ErrorState
        onRetry={() => {
          search.refetch();
          totalsQuery.refetch();
        }}
      />
    );
  }
  // The attention row loads with the list, so that it cannot move a card under a finger.
  if (
    search.data === undefined ||
    totals === undefined ||
    remindersQuery.isPending
  ) {
    return <CollectionSkeleton />;
  }

  const isUnfiltered = !hasConditions(filter) && filter.status === 'owned';
  const filterProps = { criteria, overview, facets };
  return (
    <>
      <InstrumentList
        search={search}
        scrollResetKey={hashKey([filter, sort])}
        selection={selection}
        header={
          <>
            <TotalsHeader totals={totals} overview={overview} />
            <FilterBar
              {...filterProps}
              onOpenSheet={() => setIsSheetVisible(true)}
            />
            {isUnfiltered && remindersQuery.data && (
              <AttentionRow counts={remindersQuery.data} />
            )}
          </>
        }
        emptyState={<NoMatches totals={totals} criteria={criteria} />}
      />
      <FilterSheet
        {...filterProps}
        visible={isSheetVisible}
        matchCount={countMatches(totals)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
