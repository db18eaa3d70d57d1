import type { FileStorage } from '@/types/files';
import type { SqlDatabase } from '@/types/sql';

import type { AppServices } from './appServices';
import { TABLES } from './database/tables';
import type { Transaction } from './database/transaction';
import { getPhotoDirectory, getThumbnailDirectory } from './files/photoFiles';
import { deleteTemporaryFiles } from './files/temporaryFiles';

const deleteAllRows = async (transaction: Transaction): Promise<void> => {
  for (const table of TABLES) {
    await transaction.execute(`DELETE FROM ${table}`);
    transaction.changedTables.add(table);
  }
};

const deleteAllFiles = async (fileStorage: FileStorage): Promise<void> => {
  await fileStorage.deletePath(getPhotoDirectory(fileStorage));
  await fileStorage.deletePath(getThumbnailDirectory(fileStorage));
  await deleteTemporaryFiles(fileStorage);

  // The pickers leave copies in the cache, beside entries that the system may refuse to delete.
  const entries = await fileStorage.listDirectory(fileStorage.cacheDirectory);
  await Promise.allSettled(
    entries.map(entry => fileStorage.deletePath(entry.path)),
  );
};

/** Deleted rows stay readable in free pages and in the write-ahead log until both are truncated. */
const compactDatabase = async (database: SqlDatabase): Promise<void> => {
  await database.execute('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
};

/** Writes no tombstones, so the account and other devices keep their data. Safe to repeat. */
export const eraseDeviceData = async (services: AppServices): Promise<void> => {
  // Signing out stops sync, so no cycle or download writes after the deletion.
  await services.account.signOut();
  await services.recordStore.write(deleteAllRows);
  await deleteAllFiles(services.fileStorage);
  await compactDatabase(services.database);
};
