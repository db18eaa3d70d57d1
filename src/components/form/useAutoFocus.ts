import { useEffect, useState, type RefObject } from 'react';

import { Platform, type TextInput } from 'react-native';

/** Longer than a sheet takes to open. React Native has no event for a Modal's window focus. */
const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the input's `autoFocus` prop. On Android it focuses the input itself, because the native
 * prop acts before a Modal's window has focus, and the keyboard then stays closed.
 */
export const useAutoFocus = (
  inputRef: RefObject<TextInput | null>,
  autoFocus: boolean,
): boolean => {
  const [isDelayed] = useState(autoFocus && Platform.OS === 'android');

  useEffect(() => {
    if (!isDelayed) {
      return undefined;
    }
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      ANDROID_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return autoFocus && !isDelayed;
};
