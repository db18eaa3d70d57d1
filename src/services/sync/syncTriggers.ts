import { throwIfAborted } from '@/utils/cancellation';

import { requeueLostUploads } from './lostUploads';
import { hasPendingRecords } from './push';
import { calculateBackoffMs, waitForDelay } from './scheduling';
import type { SyncContext } from './syncContext';

const EDIT_DEBOUNCE_MS = 300;

/** Keeps an event connection open until `signal` aborts. */
const watchServerChanges = async (
  context: SyncContext,
  onChange: () => void,
  signal: AbortSignal,
): Promise<void> => {
  let failureCount = 0;
  const handleEvent = () => {
    failureCount = 0;
    onChange();
  };

  while (!signal.aborted) {
    try {
      // A server restore ends every connection. The next one's first event starts the uploads.
      await requeueLostUploads(context);
      await context.callApi((api, options) => {
        throwIfAborted(signal);
        return api.watchChanges(handleEvent, { ...options, signal });
      });
    } catch {
      failureCount += 1;
      await waitForDelay(calculateBackoffMs(failureCount), signal);
    }
  }
};

/** Calls `runCycle` after an edit, on foreground, on reconnect and on a server event. */
export const attachSyncTriggers = (
  context: SyncContext,
  runCycle: () => void,
): void => {
  const { recordStore, networkMonitor, foregroundMonitor, signal } = context;
  let debounceTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let connectionController: AbortController | undefined;

  const openConnection = () => {
    connectionController?.abort();
    connectionController = new AbortController();
    void watchServerChanges(context, runCycle, connectionController.signal);
  };
  // Suspension or a change of network can break a socket without closing it.
  const resumeSync = () => {
    openConnection();
    runCycle();
  };
  // A cycle changes the queue too, and that must not cause another one.
  const syncPendingRecords = async () => {
    if (await hasPendingRecords(recordStore)) {
      runCycle();
    }
  };

  openConnection();
  const subscriptions = [
    foregroundMonitor.subscribe(resumeSync),
    // While offline, the cycle only sets the status.
    networkMonitor.subscribe(resumeSync),
    recordStore.subscribe(changedTables => {
      if (changedTables.has('sync_queue')) {
        clearTimeout(debounceTimeoutId);
        debounceTimeoutId = setTimeout(syncPendingRecords, EDIT_DEBOUNCE_MS);
      }
    }),
  ];

  signal.addEventListener('abort', () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(debounceTimeoutId);
    connectionController?.abort();
  });
};
