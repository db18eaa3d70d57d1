import { ApiError, type Backend } from '@/types/backend';
import type { FileStorage } from '@/types/files';
import type { RecordEnvelope } from '@/types/records';
import { createId } from '@/utils/ids';

import { applyPush } from '../fakes/memoryAccount';
import { createMemoryBackend } from '../fakes/memoryBackend';
import { createMemoryServer } from '../fakes/memoryServer';

import { browserNetworkMonitor } from './browserNetworkMonitor';

/** The in-memory server, with `window.server` to control it from a script or the console. */
export const createScriptedBackend = (fileStorage: FileStorage): Backend => {
  const server = createMemoryServer({ now: () => Date.now() });
  const backend = createMemoryBackend(
    server,
    fileStorage,
    browserNetworkMonitor,
  );
  type RequestName = keyof typeof backend.interceptors;

  /** Writes as another device would. A null `id` changes every record of `entity`. */
  const pushChange = (
    entity: string,
    id: string | null,
    { data, ...changes }: Partial<RecordEnvelope>,
  ) => {
    for (const account of server.accounts.values()) {
      const records = [...account.records.values()]
        .map(record => record.envelope)
        .filter(envelope => envelope.entity === entity)
        .filter(envelope => id === null || envelope.id === id)
        .map(envelope => ({
          ...envelope,
          updatedAt: Date.now(),
          changeId: createId(),
          ...changes,
          data: { ...envelope.data, ...data },
        }));
      applyPush(account, { records, since: null }, () =>
        server.connections.forEach(connection => connection.sendEvent()),
      );
    }
  };

  Object.assign(window, {
    server: {
      pushChange,
      getSignInCode: (email: string) => server.codes.get(email),
      rejectRequest: (name: RequestName, status: number, code: string) => {
        backend.interceptors[name] = () =>
          Promise.reject(new ApiError(status, code));
      },
      stallRequest: (name: RequestName) => {
        backend.interceptors[name] = () => new Promise(() => {});
      },
      deleteAccounts: () => server.accounts.clear(),
    },
  });
  return backend;
};
