import type { ReactNode } from 'react';

import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';

export const CollectionScreen = (): ReactNode => (
  <TabScreen title="Collection">
    <EmptyState icon="guitar-electric" title="Every instrument has a story" />
  </TabScreen>
);
