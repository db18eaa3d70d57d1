import type { ReactElement } from 'react';

import { Text } from 'react-native';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { FormattersContext } from '@/store/FormattersContext';
import { createFormatters } from '@/utils/formatters';

const Stack = createNativeStackNavigator();
const formatters = createFormatters(
  { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
  'USD',
);

/** Renders `element` as the second screen of a stack. */
export const renderComponent = (element: ReactElement) =>
  render(element, {
    wrapper: ({ children }) => (
      <FormattersContext value={formatters}>
        <FeedbackProvider>
          <NavigationContainer
            initialState={{
              routes: [{ name: 'Previous' }, { name: 'Current' }],
            }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">
                {() => <Text>Previous screen</Text>}
              </Stack.Screen>
              <Stack.Screen name="Current">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </FeedbackProvider>
      </FormattersContext>
    ),
  });

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const finishAnimations = () => advanceTime(300);

/** Unlike `pressButton`, it also presses a disabled button, and it waits for the animations. */
export const pressButtonAndWait = async (name: string | RegExp) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
};
