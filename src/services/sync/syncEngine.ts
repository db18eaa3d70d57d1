import { ApiError, type SyncApi } from '@/types/backend';
import type { SyncEngineState, SyncFailure } from '@/types/sync';

import {
  createObservableState,
  type ObservableState,
} from '../observableState';

import { CurrencyConflictError } from './currencyConflict';
import {
  DOWNLOAD_QUEUE,
  DOWNLOAD_RETRY_QUEUE,
  downloadQueuedPhotos,
} from './photoDownloads';
import { uploadPendingPhotos } from './photoUploads';
import { createTaskRunner } from './scheduling';
import type { Session } from './session';
import {
  createSyncContext,
  type SyncContext,
  type SyncDependencies,
} from './syncContext';
import { runSyncCycle } from './syncCycle';
import { attachSyncTriggers } from './syncTriggers';

export type SyncEngine = ObservableState<SyncEngineState> & {
  /** Syncs at once, and then on every trigger until `stop`. */
  start: (syncApi: SyncApi, session: Session) => void;
  /** Once it resolves, no cycle or transfer writes to the device. */
  stop: () => Promise<void>;
  /** Resolves when a cycle has ended, with any failure in the state. Photos transfer afterwards. */
  syncNow: () => Promise<void>;
};

const IDLE_STATE: SyncEngineState = { progress: null, failure: null };

const classifyFailure = (error: unknown): SyncFailure => {
  if (error instanceof CurrencyConflictError) {
    return { reason: 'currency', conflict: error.conflict };
  }
  if (error instanceof ApiError) {
    return { reason: error.status === null ? 'offline' : 'server' };
  }
  console.warn('The sync cycle failed on the device', error);
  return { reason: 'device' };
};

const createCycleRunner = (
  context: SyncContext,
  updateState: (changes: Partial<SyncEngineState>) => void,
) => {
  const { signal } = context;
  const runUploads = createTaskRunner(
    () => uploadPendingPhotos(context),
    signal,
  );
  const runDownloadRetries = createTaskRunner(
    () => downloadQueuedPhotos(context, DOWNLOAD_RETRY_QUEUE),
    signal,
  );
  const runDownloads = createTaskRunner(
    () =>
      downloadQueuedPhotos(context, DOWNLOAD_QUEUE).finally(
        () => void runDownloadRetries(),
      ),
    signal,
  );
  const reportState = (changes: Partial<SyncEngineState>) => {
    if (!signal.aborted) {
      updateState(changes);
    }
  };

  return createTaskRunner(async () => {
    // The last failure stays until the server responds, so a retry does not change the status.
    reportState({ progress: { completedCount: 0, totalCount: null } });
    try {
      await runSyncCycle(context, progress =>
        reportState({ progress, failure: null }),
      );
    } catch (error) {
      if (!signal.aborted) {
        updateState({ progress: null, failure: classifyFailure(error) });
      }
      // Only the user can resolve this one, so it is not retried.
      if (error instanceof CurrencyConflictError) {
        return;
      }
      throw error;
    }
    reportState(IDLE_STATE);
    void runDownloads();
    // An upload pass can move photos to the download queue.
    void runUploads().then(runDownloads);
  }, signal);
};

export const createSyncEngine = (
  dependencies: SyncDependencies,
): SyncEngine => {
  const { updateState, ...observable } = createObservableState(IDLE_STATE);
  let controller: AbortController | undefined;
  let runCycle: (() => Promise<void>) | undefined;

  return {
    ...observable,
    start: (syncApi, session) => {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      const context = createSyncContext(dependencies, syncApi, session, signal);
      runCycle = createCycleRunner(context, updateState);
      attachSyncTriggers(context, runCycle);
      void runCycle();
    },
    stop: async () => {
      controller?.abort();
      updateState(IDLE_STATE);
      // A statement waits for the transaction in progress. Later ones see the aborted signal.
      await dependencies.recordStore.query('SELECT 1');
    },
    syncNow: async () => runCycle?.(),
  };
};
