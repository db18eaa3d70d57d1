import type { ReactNode } from 'react';

import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';

export const ValueScreen = (): ReactNode => (
  <TabScreen title="Value">
    <EmptyState icon="chart-line" title="Add values to see totals" />
  </TabScreen>
);
