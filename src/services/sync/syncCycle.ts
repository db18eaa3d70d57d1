import type { SyncProgress } from '@/types/sync';
import { hasStatus } from '@/utils/apiErrors';
import type { RecordKey } from '@/utils/recordKeys';

import { checkAccountCurrency, pullChanges } from './pull';
import { listPendingKeys, pushRecords } from './push';
import type { SyncContext } from './syncContext';
import { resetSyncState } from './syncReset';

type ProgressListener = (progress: SyncProgress) => void;

const RECORDS_PER_CONFIRMATION = 3_000;

/** A long queue is confirmed in parts, while the rest is still being pushed. */
const pushAndConfirm = async (
  context: SyncContext,
  keys: RecordKey[],
  countRecords: (recordCount: number) => void,
): Promise<void> => {
  let pulls = Promise.resolve();
  let unconfirmedCount = 0;
  const handleBatchSent = (recordCount: number) => {
    countRecords(recordCount);
    unconfirmedCount += recordCount;
    if (unconfirmedCount >= RECORDS_PER_CONFIRMATION) {
      unconfirmedCount = 0;
      pulls = pulls.then(() => pullChanges(context, countRecords));
      // Marks a rejection as handled until it is awaited below.
      pulls.catch(() => undefined);
    }
  };

  // Even after a failed push, no pull may run into the next cycle.
  await pushRecords(context, keys, handleBatchSent).finally(() => pulls);
  await pullChanges(context, countRecords);
};

const exchangeRecords = async (
  context: SyncContext,
  onProgress: ProgressListener,
): Promise<void> => {
  const createCounter = (totalCount: number | null) => {
    let completedCount = 0;
    return (recordCount: number) => {
      completedCount += recordCount;
      onProgress({ completedCount, totalCount });
    };
  };

  await checkAccountCurrency(context);
  await pullChanges(context, createCounter(null));

  const pendingKeys = await listPendingKeys(context.recordStore);
  if (pendingKeys.length > 0) {
    // Each record counts twice: when it is pushed, and when a pull confirms it.
    const countRecords = createCounter(pendingKeys.length * 2);
    await pushAndConfirm(context, pendingKeys, countRecords);
  }
};

/** Pulls, pushes, and pulls again to confirm the push. */
export const runSyncCycle = async (
  context: SyncContext,
  onProgress: ProgressListener,
): Promise<void> => {
  try {
    await exchangeRecords(context, onProgress);
  } catch (error) {
    if (!hasStatus(error, 410)) {
      throw error;
    }
    // The cursor has expired, or the server was restored from a backup.
    await context.recordStore.write(resetSyncState);
    await exchangeRecords(context, onProgress);
  }
};
