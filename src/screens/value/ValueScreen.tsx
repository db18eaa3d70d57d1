import type { ReactNode } from 'react';

import { IconButton } from '@/components/base/IconButton';
import { TabScreen } from '@/components/screen/TabScreen';
import { QueryContent } from '@/components/states/QueryContent';
import {
  DEFAULT_DIMENSION,
  useValueBreakdown,
} from '@/hooks/value/useValueBreakdown';
import { useValueOverview } from '@/hooks/value/useValueOverview';
import type { TabRouteProps } from '@/types/navigation';

import { NoValues } from './NoValues';
import { ValueDashboard } from './ValueDashboard';
import { ValueSkeleton } from './ValueSkeleton';

export const ValueScreen = ({
  navigation,
}: TabRouteProps<'Value'>): ReactNode => {
  // Read in advance, so that the breakdown is in the dashboard's first frame.
  useValueBreakdown(DEFAULT_DIMENSION);
  const overviewQuery = useValueOverview();
  const hasItems = (overviewQuery.data?.totals.itemCount ?? 0) > 0;

  return (
    <TabScreen
      fullWidth
      title="Value"
      actions={
        hasItems && (
          <IconButton
            icon="file-document-outline"
            label="Insurance report"
            onPress={() => navigation.navigate('Report')}
          />
        )
      }
    >
      <QueryContent query={overviewQuery} skeleton={<ValueSkeleton />}>
        {overview =>
          overview.totals.valuedItemCount > 0 ? (
            <ValueDashboard overview={overview} />
          ) : (
            <NoValues overview={overview} />
          )
        }
      </QueryContent>
    </TabScreen>
  );
};
