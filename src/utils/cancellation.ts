import { CancelledError } from '@/types/errors';

/** React Native's `AbortSignal` lacks the method of this name. */
export const throwIfAborted = (signal?: AbortSignal): void => {
  if (signal?.aborted) {
    throw new CancelledError();
  }
};
