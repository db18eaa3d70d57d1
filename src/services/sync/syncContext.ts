import type { RequestOptions, SyncApi } from '@/types/backend';
import type { PlatformServices } from '@/types/platform';
import { createNetworkError } from '@/utils/apiErrors';
import { throwIfAborted } from '@/utils/cancellation';

import type { RecordStore } from '../database/recordStore';

import type { Session } from './session';

export type SyncDependencies = Pick<
  PlatformServices,
  'fileStorage' | 'networkMonitor' | 'foregroundMonitor' | 'clock'
> & { recordStore: RecordStore };

/** After `signal` aborts, every write and request rejects with `CancelledError`. */
export type SyncContext = SyncDependencies & {
  signal: AbortSignal;
  callApi: <Result>(
    request: (api: SyncApi, options: RequestOptions) => Promise<Result>,
  ) => Promise<Result>;
};

export const createSyncContext = (
  dependencies: SyncDependencies,
  syncApi: SyncApi,
  session: Session,
  signal: AbortSignal,
): SyncContext => {
  const { recordStore, networkMonitor } = dependencies;
  return {
    ...dependencies,
    signal,
    recordStore: {
      ...recordStore,
      write: work =>
        recordStore.write(transaction => {
          throwIfAborted(signal);
          return work(transaction);
        }),
    },
    callApi: async request => {
      if (!(await networkMonitor.isOnline())) {
        throw createNetworkError();
      }
      return session.authorizeRequest(accessToken => {
        throwIfAborted(signal);
        return request(syncApi, { accessToken, signal });
      });
    },
  };
};
