import type { ReactNode } from 'react';

import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Stat } from '@/components/display/Stat';
import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useMatchTotals } from '@/hooks/collection/useMatchTotals';
import { useSelection } from '@/hooks/collection/useSelection';
import { useInstrumentSearch } from '@/hooks/records/useInstrumentSearch';
import { useFormatters } from '@/hooks/useFormatters';
import type { TabRouteProps } from '@/types/navigation';
import { DEFAULT_FILTER, DEFAULT_SORT } from '@/utils/instruments';

import { calculateColumnCount } from './list/columns';
import { InstrumentList } from './list/InstrumentList';
import { Onboarding } from './Onboarding';

export const CollectionScreen = ({
  navigation,
}: TabRouteProps<'Collection'>): ReactNode => {
  const { width, fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatters();
  const search = useInstrumentSearch(DEFAULT_FILTER, DEFAULT_SORT);
  const totalsQuery = useMatchTotals(DEFAULT_FILTER);
  const selection = useSelection();
  return (
    <TabScreen
      title="Collection"
      scrollable={false}
      fullWidth
      actions={
        <IconButton
          icon="plus"
          label="Add instrument"
          variant="primary"
          onPress={() =>
            navigation.navigate('InstrumentEditor', { mode: 'create' })
          }
        />
      }
    >
      <QueryContent query={totalsQuery}>
        {({ owned, sold }) =>
          owned.itemCount + sold.itemCount === 0 ? (
            <Onboarding />
          ) : (
            <InstrumentList
              search={search}
              scrollResetKey=""
              layout="grid"
              columnCount={calculateColumnCount('grid', width, fontScale)}
              selection={selection}
              header={
                <Stat
                  label="Total value"
                  value={formatMoney(owned.valueCents)}
                  variant="title"
                />
              }
              emptyState={<EmptyState title="Everything is sold" />}
            />
          )
        }
      </QueryContent>
    </TabScreen>
  );
};
