import {
  ApiError,
  type AuthApi,
  type Backend,
  type SyncApi,
} from '@/types/backend';
import type { FileStorage } from '@/types/files';
import type { NetworkMonitor } from '@/types/platform';
import { createNetworkError } from '@/utils/apiErrors';

import { applyPush, readPage, type MemoryAccount } from './memoryAccount';
import type { MemoryServer } from './memoryServer';

const JPEG_MAGIC_BYTES = [0xff, 0xd8, 0xff];

type RequestName = keyof AuthApi | keyof SyncApi;

/** Runs instead of a request: it can fail, delay it, or call `send` and lose the response. */
export type Interceptor = <Result>(
  send: () => Promise<Result>,
) => Promise<Result>;

type MemoryBackend = Backend & {
  /** Every request that the device attempted, oldest first. */
  requestNames: RequestName[];
  interceptors: Partial<Record<RequestName, Interceptor>>;
};

const createSyncApi = (
  server: MemoryServer,
  fileStorage: FileStorage,
): SyncApi => {
  const { authenticateToken, connections } = server;
  const publishChange = ({ id }: MemoryAccount) =>
    [...connections]
      .filter(connection => connection.accountId === id)
      .forEach(connection => connection.sendEvent());

  return {
    pushRecords: async (batch, { accessToken }) => {
      const account = authenticateToken(accessToken);
      return applyPush(account, batch, () => publishChange(account));
    },
    pullRecords: async (cursor, { accessToken }) => ({
      ...readPage(authenticateToken(accessToken), cursor, server.pageSize),
      serverTime: server.clock.now(),
    }),
    listMissingMedia: async ({ accessToken }) => {
      const { records, media } = authenticateToken(accessToken);
      return [...records.values()]
        .flatMap(({ envelope }) => envelope.mediaKeys)
        .filter(mediaKey => !media.has(mediaKey));
    },
    hasMedia: async (mediaKey, { accessToken }) =>
      authenticateToken(accessToken).media.has(mediaKey),
    uploadMedia: async (mediaKey, path, { accessToken }) => {
      const account = authenticateToken(accessToken);
      const bytes = await fileStorage.readBytes(path);
      if (JPEG_MAGIC_BYTES.some((byte, index) => bytes[index] !== byte)) {
        throw new ApiError(415, 'unsupported_media_type');
      }
      if ((await fileStorage.hashFile(path)) !== mediaKey) {
        throw new ApiError(422, 'invalid_request');
      }
      account.media.set(mediaKey, bytes);
      publishChange(account);
    },
    downloadMedia: async (mediaKey, path, { accessToken }) => {
      const bytes = authenticateToken(accessToken).media.get(mediaKey);
      if (bytes === undefined) {
        throw new ApiError(404, 'not_found');
      }
      await fileStorage.writeBytes(path, bytes);
    },
    watchChanges: (onChange, { accessToken, signal }) =>
      new Promise((_resolve, reject) => {
        const connection = {
          accountId: authenticateToken(accessToken).id,
          sendEvent: onChange,
          close: () => {
            connections.delete(connection);
            reject(createNetworkError());
          },
        };
        connections.add(connection);
        signal.addEventListener('abort', connection.close);
        onChange();
      }),
  };
};

/** Connects one device to `server`. Its requests fail while `networkMonitor` is offline. */
export const createMemoryBackend = (
  server: MemoryServer,
  fileStorage: FileStorage,
  networkMonitor: NetworkMonitor,
): MemoryBackend => {
  const { authApi } = server;
  const syncApi = createSyncApi(server, fileStorage);
  const requestNames: RequestName[] = [];
  const interceptors: MemoryBackend['interceptors'] = {};

  const wrapRequest =
    <Arguments extends unknown[], Result>(
      name: RequestName,
      handleRequest: (...values: Arguments) => Promise<Result>,
    ) =>
    async (...values: Arguments): Promise<Result> => {
      requestNames.push(name);
      if (!(await networkMonitor.isOnline())) {
        throw createNetworkError();
      }
      const send = () => handleRequest(...values);
      return interceptors[name]?.(send) ?? send();
    };

  return {
    requestNames,
    interceptors,
    authApi: {
      requestCode: wrapRequest('requestCode', authApi.requestCode),
      verifyCode: wrapRequest('verifyCode', authApi.verifyCode),
      refreshTokens: wrapRequest('refreshTokens', authApi.refreshTokens),
      signOut: wrapRequest('signOut', authApi.signOut),
      deleteAccount: wrapRequest('deleteAccount', authApi.deleteAccount),
    },
    syncApi: {
      pushRecords: wrapRequest('pushRecords', syncApi.pushRecords),
      pullRecords: wrapRequest('pullRecords', syncApi.pullRecords),
      listMissingMedia: wrapRequest(
        'listMissingMedia',
        syncApi.listMissingMedia,
      ),
      hasMedia: wrapRequest('hasMedia', syncApi.hasMedia),
      uploadMedia: wrapRequest('uploadMedia', syncApi.uploadMedia),
      downloadMedia: wrapRequest('downloadMedia', syncApi.downloadMedia),
      watchChanges: wrapRequest('watchChanges', syncApi.watchChanges),
    },
  };
};
