import { createContext } from 'react';

/** Locks or unlocks the scrolling of the enclosing StackScreen, if it has a scroll view. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(
  () => undefined,
);
