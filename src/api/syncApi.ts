import type { AxiosInstance } from 'axios';

import {
  ApiError,
  type FileTransfer,
  type RequestOptions,
  type SyncApi,
} from '@/types/backend';
import { createNetworkError, hasStatus } from '@/utils/apiErrors';

import { watchChangeEvents } from './changeEvents';
import type { operations } from './generated/schema';
import {
  buildAuthHeaders,
  UNKNOWN_ERROR_CODE,
  type Schemas,
} from './httpClient';

/** Two concurrent 3 MB photos take 48 s at 1 Mbit/s. */
const MEDIA_TIMEOUT_MS = 120_000;
const UPLOAD_FIELD: keyof Schemas['MediaUpload'] = 'file';

type PullQuery = operations['pullRecords']['parameters']['query'];

const buildConfig = ({ accessToken, signal }: RequestOptions) => ({
  headers: buildAuthHeaders(accessToken),
  signal,
});

export const createSyncApi = (
  client: AxiosInstance,
  fileTransfer: FileTransfer,
): SyncApi => ({
  pushRecords: async (body: Schemas['PushRequest'], options) => {
    const { data } = await client.post<Schemas['PushResponse']>(
      '/sync/push',
      body,
      buildConfig(options),
    );
    return data.rejectedRecords;
  },

  pullRecords: async (cursor, options) => {
    const params: PullQuery = { since: cursor };
    const { data } = await client.get<Schemas['PullResponse']>('/sync/pull', {
      ...buildConfig(options),
      params,
    });
    return data;
  },

  listMissingMedia: async options => {
    const { data } = await client.get<Schemas['MissingMediaResponse']>(
      '/media/missing',
      { ...buildConfig(options), timeout: MEDIA_TIMEOUT_MS },
    );
    return data.mediaKeys;
  },

  hasMedia: async (mediaKey, options) => {
    try {
      await client.head(`/media/${mediaKey}`, buildConfig(options));
      return true;
    } catch (error) {
      if (hasStatus(error, 404)) {
        return false;
      }
      throw error;
    }
  },

  uploadMedia: async (mediaKey, path, options) => {
    const form = await fileTransfer.createJpegForm(UPLOAD_FIELD, path);
    await client.put(`/media/${mediaKey}`, form, {
      ...buildConfig(options),
      timeout: MEDIA_TIMEOUT_MS,
    });
  },

  downloadMedia: async (mediaKey, targetPath, options) => {
    const status = await fileTransfer
      .downloadFile({
        ...buildConfig(options),
        url: client.getUri({ url: `/media/${mediaKey}` }),
        targetPath,
        timeoutMs: MEDIA_TIMEOUT_MS,
      })
      .catch(() => Promise.reject(createNetworkError()));
    if (status !== 200) {
      throw new ApiError(status, UNKNOWN_ERROR_CODE);
    }
  },

  watchChanges: (onChange, options) =>
    watchChangeEvents(
      client.getUri({ url: '/sync/events' }).replace(/^http/, 'ws'),
      onChange,
      options,
    ),
});
