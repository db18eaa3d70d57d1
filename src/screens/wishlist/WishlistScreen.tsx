import type { ReactNode } from 'react';

import { TabScreen } from '@/components/screen/TabScreen';
import { EmptyState } from '@/components/states/EmptyState';

export const WishlistScreen = (): ReactNode => (
  <TabScreen title="Wishlist">
    <EmptyState icon="bookmark-outline" title="Nothing on your wishlist" />
  </TabScreen>
);
