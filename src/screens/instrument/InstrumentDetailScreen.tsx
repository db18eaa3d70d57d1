import type { ReactNode } from 'react';

import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton, SkeletonGroup } from '@/components/states/Skeleton';
import { useInstrument } from '@/hooks/records/useInstrument';
import { radius } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';

import { InstrumentDetail } from './InstrumentDetail';

const DetailSkeleton = (): ReactNode => (
  <SkeletonGroup>
    <Skeleton height={260} borderRadius={radius.card} />
    <Skeleton width="50%" />
    <Skeleton width="70%" height={32} />
    <Skeleton height={66} borderRadius={radius.card} />
    <Skeleton height={48} borderRadius={radius.control} />
  </SkeletonGroup>
);

export const InstrumentDetailScreen = ({
  route,
}: StackRouteProps<'InstrumentDetail'>): ReactNode => {
  const instrumentQuery = useInstrument(route.params.instrumentId);

  return (
    <QueryContent
      query={instrumentQuery}
      screenTitle=""
      recordName="instrument"
      skeleton={<DetailSkeleton />}
    >
      {instrument => (
        <InstrumentDetail key={instrument.id} instrument={instrument} />
      )}
    </QueryContent>
  );
};
