import type { Unsubscribe } from '@/types/platform';

/** The shape that React's `useSyncExternalStore` reads. */
export type ObservableState<State> = {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
};

export const createObservableState = <State>(
  initialState: State,
): ObservableState<State> & {
  updateState: (changes: Partial<State>) => void;
} => {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    updateState: changes => {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
  };
};
