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
      <Tab.Screen name="Collection" getComponent={() => CollectionScreen} />
      <Tab.Screen name="Value" getComponent={() => ValueScreen} />
      <Tab.Screen name="Wishlist" getComponent={() => WishlistScreen} />
      <Tab.Screen name="Shows" getComponent={() => ShowsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
};
