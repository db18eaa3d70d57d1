import type { ReactNode } from 'react';

import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useShowPlan } from '@/hooks/shows/useShows';
import type { StackRouteProps } from '@/types/navigation';

import { ShowDetail } from './ShowDetail';

export const ShowDetailScreen = ({
  route,
}: StackRouteProps<'ShowDetail'>): ReactNode => {
  const planQuery = useShowPlan(route.params.showId);

  return (
    <QueryContent
      query={planQuery}
      screenTitle=""
      recordName="show"
      skeleton={<SkeletonList rowCount={6} rowHeight={60} />}
    >
      {plan => <ShowDetail key={plan.show.id} plan={plan} />}
    </QueryContent>
  );
};
