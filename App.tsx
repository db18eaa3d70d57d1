import { useState, type ReactNode } from 'react';

import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ServicesLoader } from '@/components/app/ServicesLoader';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { AppNavigator } from '@/navigation/AppNavigator';
import { PreferencesProvider } from '@/store/PreferencesContext';
import { createQueryClient } from '@/store/queryClient';
import { ThemeProvider } from '@/store/ThemeContext';
import type { PlatformServices } from '@/types/platform';

type AppProps = { services: PlatformServices };

export const App = ({ services }: AppProps): ReactNode => {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <PreferencesProvider storage={services.preferenceStorage}>
              <ThemeProvider>
                <ErrorBoundary>
                  <ServicesLoader platformServices={services}>
                    <FeedbackProvider>
                      <AppNavigator />
                    </FeedbackProvider>
                  </ServicesLoader>
                </ErrorBoundary>
              </ThemeProvider>
            </PreferencesProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
