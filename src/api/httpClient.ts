import axios, { type AxiosError, type AxiosInstance } from 'axios';

import { ApiError } from '@/types/backend';
import { createNetworkError } from '@/utils/apiErrors';

import type { components } from './generated/schema';

export type Schemas = components['schemas'];

const TIMEOUT_MS = 10_000;

/** The code of a response without the server's error body, such as a proxy's. */
export const UNKNOWN_ERROR_CODE = 'http_error';

const convertError = ({
  response,
}: AxiosError<Partial<Schemas['ErrorResponse']> | null>): ApiError =>
  response
    ? new ApiError(
        response.status,
        response.data?.code ?? UNKNOWN_ERROR_CODE,
        Number(response.headers['retry-after']) || null,
      )
    : createNetworkError();

export const createHttpClient = (apiUrl: string): AxiosInstance => {
  const client = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  client.interceptors.response.use(undefined, error =>
    Promise.reject(convertError(error)),
  );
  return client;
};

export const buildAuthHeaders = (
  accessToken: string,
): Record<string, string> => ({ Authorization: `Bearer ${accessToken}` });
