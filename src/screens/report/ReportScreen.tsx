import type { ReactNode } from 'react';

import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useCollectionOverview } from '@/hooks/collection/useCollectionOverview';
import type { StackRouteProps } from '@/types/navigation';

import { ReportBuilder, SCREEN_TITLE } from './ReportBuilder';

export const ReportScreen = ({
  navigation,
  route,
}: StackRouteProps<'Report'>): ReactNode => (
  <QueryContent query={useCollectionOverview()} screenTitle={SCREEN_TITLE}>
    {overview =>
      overview.ownedCount > 0 ? (
        <ReportBuilder
          overview={overview}
          instrumentIds={route.params?.instrumentIds}
        />
      ) : (
        <StackScreen title={SCREEN_TITLE}>
          <EmptyState
            icon="file-document-outline"
            title="Nothing to report yet"
            message="Add the gear you own, and Tonecase makes a PDF for your insurer."
            action={{
              label: 'Add an instrument',
              onPress: () =>
                navigation.navigate('InstrumentEditor', { mode: 'create' }),
            }}
          />
        </StackScreen>
      )
    }
  </QueryContent>
);
