import { useDeferredValue, type ReactNode } from 'react';

type DeferredProps = { children: ReactNode };

/** Mounts `children` in a background render, so that they do not delay the screen's first frame. */
export const Deferred = ({ children }: DeferredProps): ReactNode => {
  const isReady = useDeferredValue(true, false);
  return isReady && children;
};
