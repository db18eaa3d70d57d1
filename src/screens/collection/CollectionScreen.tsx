import type { ReactNode } from 'react';

import { TabScreen } from '@/components/screen/TabScreen';
import { QueryContent } from '@/components/states/QueryContent';
import { useCollectionCriteria } from '@/hooks/collection/useCollectionCriteria';
import { useCollectionOverview } from '@/hooks/collection/useCollectionOverview';
import { useSelection } from '@/hooks/collection/useSelection';
import type { CollectionOverview } from '@/types/collection';

import { CollectionActions } from './CollectionActions';
import { CollectionBrowser } from './CollectionBrowser';
import { CollectionSkeleton } from './CollectionSkeleton';
import { Onboarding } from './Onboarding';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionToolbar } from './selection/SelectionToolbar';

type PopulatedCollectionProps = { overview: CollectionOverview };

/** Holds the filter and the selection, so both are discarded when the last item is deleted. */
const PopulatedCollection = ({
  overview,
}: PopulatedCollectionProps): ReactNode => {
  const criteria = useCollectionCriteria();
  const selection = useSelection();
  const selectedIds = selection.ids;

  return (
    <TabScreen
      title={selectedIds ? 'Select' : 'Collection'}
      scrollable={false}
      fullWidth
      actions={
        selectedIds ? (
          <SelectionActions selection={selection} filter={criteria.filter} />
        ) : (
          <CollectionActions
            itemCount={overview.itemCount}
            onStartSelection={() => selection.selectIds([])}
          />
        )
      }
    >
      <CollectionBrowser
        overview={overview}
        criteria={criteria}
        selection={selection}
      />
      {selectedIds && (
        <SelectionToolbar
          selectedIds={[...selectedIds]}
          filter={criteria.filter}
          onDone={selection.endSelection}
        />
      )}
    </TabScreen>
  );
};

export const CollectionScreen = (): ReactNode => {
  const overviewQuery = useCollectionOverview();
  const overview = overviewQuery.data;

  if (overview !== undefined && overview.itemCount > 0) {
    return <PopulatedCollection overview={overview} />;
  }
  return (
    <TabScreen title="Collection" scrollable={false} fullWidth>
      <QueryContent query={overviewQuery} skeleton={<CollectionSkeleton />}>
        {() => <Onboarding />}
      </QueryContent>
    </TabScreen>
  );
};
