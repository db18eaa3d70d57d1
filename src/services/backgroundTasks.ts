import type { Unsubscribe } from '@/types/platform';

import type { AppServices } from './appServices';
import { getDeviceState } from './database/deviceState';
import { deleteUnusedPhotoFiles } from './files/unusedPhotoFiles';
import { purgeExpiredChildren } from './repositories/expiredChildren';
import { adoptUnknownRecords } from './sync/recordAdoption';

/** Leaves the database to the first screen's queries. */
const CLEANUP_DELAY_MS = 30_000;

const cleanUpStorage = async ({
  recordStore,
  fileStorage,
}: AppServices): Promise<void> => {
  // With an account, only a finished pull shows that no other device restored a deleted parent.
  if ((await getDeviceState(recordStore, 'accountId')) === null) {
    await recordStore.write(purgeExpiredChildren);
  }
  await deleteUnusedPhotoFiles(recordStore, fileStorage);
};

const startSync = async ({
  recordStore,
  account,
}: AppServices): Promise<void> => {
  await Promise.all([
    recordStore.write(adoptUnknownRecords),
    account.restoreSession(),
  ]);
};

/** Starts the work that runs while the app is mounted, and returns a function that stops it. */
export const startBackgroundTasks = (services: AppServices): Unsubscribe => {
  const syncStartup = startSync(services).catch((error: unknown) =>
    console.warn('Sync startup failed; the next launch retries it', error),
  );
  const cleanupTimer = setTimeout(() => {
    cleanUpStorage(services).catch((error: unknown) =>
      console.warn('Storage cleanup failed; the next launch retries it', error),
    );
  }, CLEANUP_DELAY_MS);

  return () => {
    clearTimeout(cleanupTimer);
    void syncStartup.then(services.syncEngine.stop);
  };
};
