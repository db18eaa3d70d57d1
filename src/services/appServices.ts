import type { PlatformServices } from '@/types/platform';

import { migrateDatabase } from './database/migrateDatabase';
import { createRecordStore, type RecordStore } from './database/recordStore';
import type { Transaction } from './database/transaction';
import { deleteTemporaryFiles } from './files/temporaryFiles';
import { storeDefaultCurrency } from './repositories/currency';
import { refreshValueSnapshot } from './repositories/valueSnapshots';
import {
  createAccountService,
  type AccountService,
} from './sync/accountService';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';

/** SQLite's default of 2 MB is smaller than the search index of a large collection. */
const PAGE_CACHE_KIB = 16 * 1024;

export type AppServices = PlatformServices & {
  recordStore: RecordStore;
  syncEngine: SyncEngine;
  account: AccountService;
};

/** Follows edits and imports. A pull queues nothing, so it never snapshots partial totals. */
const updateDerivedRecords = async (
  transaction: Transaction,
  defaultCurrencyCode: string,
): Promise<void> => {
  if (transaction.queuedEntities.size > 0) {
    await storeDefaultCurrency(transaction, defaultCurrencyCode);
  }
  if (transaction.queuedEntities.has('instrument')) {
    await refreshValueSnapshot(transaction);
  }
};

/** Migrates the database and builds the app's own services on those of the platform. */
export const createAppServices = async (
  platform: PlatformServices,
): Promise<AppServices> => {
  const { database, clock, locale, fileStorage } = platform;
  await migrateDatabase(database);
  await database.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await deleteTemporaryFiles(fileStorage);

  const recordStore = createRecordStore({
    database,
    clock,
    beforeCommit: transaction =>
      updateDerivedRecords(transaction, locale.currencyCode),
  });
  const syncEngine = createSyncEngine({ ...platform, recordStore });
  const account = createAccountService({
    ...platform,
    recordStore,
    syncEngine,
  });
  return { ...platform, recordStore, syncEngine, account };
};
