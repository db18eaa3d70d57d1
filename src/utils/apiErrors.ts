import { ApiError } from '@/types/backend';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 410, 429];

export const createNetworkError = (): ApiError =>
  new ApiError(null, 'network_error');

/** A null `status` matches a request that got no response. */
export const hasStatus = (error: unknown, status: number | null): boolean =>
  error instanceof ApiError && error.status === status;

/** Whether the server refused the request's content, so that repeating it cannot succeed. */
export const isPermanentFailure = ({ status }: ApiError): boolean =>
  status !== null &&
  status >= 400 &&
  status < 500 &&
  !RETRYABLE_CLIENT_STATUSES.includes(status);
