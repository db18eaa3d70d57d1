import type { ReactElement } from 'react';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShowsScreen } from '@/screens/shows/ShowsScreen';
import { ValueScreen } from '@/screens/value/ValueScreen';
import { WishlistScreen } from '@/screens/wishlist/WishlistScreen';
import type { TabParams } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export const TabNavigator = (): ReactElement => {
  const isWideWindow = useIsWideWindow();

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWideWindow ? 'left' : 'bottom',
      }}
    >
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Value" component={ValueScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      <Tab.Screen name="Shows" component={ShowsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};
