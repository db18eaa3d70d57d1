import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackParams } from '@/types/navigation';

export const Stack = createNativeStackNavigator<StackParams>();

/** A card, not a native modal: iOS cannot show the app's sheets and toasts above a modal. */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  // From iOS 26 a back swipe can start anywhere, and would take over the drag of a photo.
  fullScreenGestureEnabled: false,
};
