import type { ReactNode } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/states/Skeleton';
import { radius } from '@/theme/theme';

export const ValueSkeleton = (): ReactNode => (
  <SkeletonGroup>
    <Skeleton width={90} height={12} />
    <Skeleton width={190} height={40} />
    <Skeleton width={170} height={16} />
    <Skeleton height={240} borderRadius={radius.card} />
    <Skeleton height={66} borderRadius={radius.card} />
    <Skeleton height={200} borderRadius={radius.card} />
  </SkeletonGroup>
);
