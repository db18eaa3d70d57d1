import type { ReactNode } from 'react';

import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';

export const SettingsScreen = (): ReactNode => (
  <TabScreen title="Settings">
    <EmptyState
      icon="cog-outline"
      title="Tonecase has no analytics and no ads."
    />
  </TabScreen>
);
