import { useMemo, type ReactElement } from 'react';

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useTheme } from '@/hooks/useTheme';
import { refetchFocusedQueries } from '@/store/queryRefresh';

import { accountRoutes } from './routes/accountRoutes';
import { custodyRoutes } from './routes/custodyRoutes';
import { historyRoutes } from './routes/historyRoutes';
import { importExportRoutes } from './routes/importExportRoutes';
import { instrumentRoutes } from './routes/instrumentRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { showRoutes } from './routes/showRoutes';
import { wishlistRoutes } from './routes/wishlistRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** Routes use `getComponent`, so Metro's inline requires evaluate a screen on its first visit. */
export const AppNavigator = (): ReactElement => {
  const queryClient = useQueryClient();
  const { mode, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [mode, colors],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      onStateChange={() => void refetchFocusedQueries(queryClient)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {instrumentRoutes}
        {historyRoutes}
        {custodyRoutes}
        {wishlistRoutes}
        {showRoutes}
        {settingsRoutes}
        {accountRoutes}
        {importExportRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
