import { RecordNotFoundError } from '@/types/errors';

/** Names the cause when a retry cannot succeed, and otherwise returns `retryMessage`. */
export const describeFailure = (
  error: unknown,
  retryMessage: string,
): string =>
  error instanceof RecordNotFoundError
    ? 'Couldn’t save, because this was deleted on another device.'
    : retryMessage;
