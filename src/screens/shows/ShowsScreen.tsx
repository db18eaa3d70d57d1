import type { ReactNode } from 'react';

import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';

export const ShowsScreen = (): ReactNode => (
  <TabScreen title="Shows">
    <EmptyState icon="microphone-variant" title="No shows yet" />
  </TabScreen>
);
