import type { SyncProgress } from '@/types/sync';
import { hasStatus } from '@/utils/apiErrors';
import { splitIntoChunks } from '@/utils/collections';
import type { RecordKey } from '@/utils/recordKeys';

import { checkAccountCurrency, pullChanges } from './pull';
import { listPendingKeys, pushRecords } from './push';
import type { SyncContext } from './syncContext';
import { resetSyncState } from './syncReset';

type ProgressListener = (progress: SyncProgress) => void;

const RECORDS_PER_CONFIRMATION = 3_000;

/** A long queue goes in chunks, and the pull that confirms one overlaps the push of the next. */
const pushAndConfirm = async (
  context: SyncContext,
  keys: RecordKey[],
  countRecords: (recordCount: number) => void,
): Promise<void> => {
  let pull = Promise.resolve();
  for (const chunk of splitIntoChunks(keys, RECORDS_PER_CONFIRMATION)) {
    const tasks = [pull, pushRecords(context, chunk, countRecords)];
    // A failure waits for the other task, which must not run into the next cycle.
    await Promise.all(tasks).finally(() => Promise.allSettled(tasks));
    pull = pullChanges(context, countRecords);
  }
  await pull;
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
  // Each record counts twice: when it is pushed, and when a pull confirms it.
  const countRecords = createCounter(pendingKeys.length * 2);
  await pushAndConfirm(context, pendingKeys, countRecords);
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
