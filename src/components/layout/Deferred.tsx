import { useDeferredValue, type ReactNode } from 'react';

type DeferredProps = { children: ReactNode };

/** Mounts `children` in a background render, so content below the fold does not delay a screen. */
export const Deferred = ({ children }: DeferredProps): ReactNode => {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
};
