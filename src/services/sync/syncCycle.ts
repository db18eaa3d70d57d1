import type { SyncProgress } from '@/types/sync';
import { hasStatus } from '@/utils/apiErrors';

import { checkAccountCurrency, pullChanges } from './pull';
import { listPendingKeys, pushRecords } from './push';
import type { SyncContext } from './syncContext';
import { resetSyncState } from './syncReset';

type ProgressListener = (progress: SyncProgress) => void;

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
    // Each record counts twice: when it is pushed, and when the pull confirms it.
    const countRecords = createCounter(pendingKeys.length * 2);
    await pushRecords(context, pendingKeys, countRecords);
    await pullChanges(context, countRecords);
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
    // The server does not know the cursor, so it was restored from a backup.
    await context.recordStore.write(resetSyncState);
    await exchangeRecords(context, onProgress);
  }
};
