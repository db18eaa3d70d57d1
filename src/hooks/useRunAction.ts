import { useCallback } from 'react';

import { CancelledError } from '@/types/errors';
import { describeFailure } from '@/utils/failureMessages';

import { useToast } from './useToast';

const SAVE_FAILURE_MESSAGE =
  'Couldn’t save. Check your free storage, then try again.';

export type RunAction = (
  action: () => Promise<unknown>,
  failureMessage?: string,
) => void;

/** Returns a function that starts an action outside a form, and shows its failure in a toast. */
export const useRunAction = (): RunAction => {
  const showToast = useToast();

  return useCallback(
    (action, failureMessage = SAVE_FAILURE_MESSAGE) => {
      action().catch((error: unknown) => {
        if (!(error instanceof CancelledError)) {
          showToast({
            message: describeFailure(error, failureMessage),
            variant: 'error',
          });
        }
      });
    },
    [showToast],
  );
};
