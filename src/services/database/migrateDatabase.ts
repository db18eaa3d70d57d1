import type { SqlDatabase } from '@/types/sql';

import { INITIAL_SCHEMA } from './migrations/001-initial-schema';
import { HIDDEN_ITEMS_AND_DOWNLOAD_STATES } from './migrations/002-hidden-items-and-download-states';
import { INSTRUMENT_INDEXES } from './migrations/003-instrument-indexes';
import { queryRow } from './sql';

/** Each migration is a list of statements. Append new ones; never edit a released one. */
const MIGRATIONS = [
  INITIAL_SCHEMA,
  HIDDEN_ITEMS_AND_DOWNLOAD_STATES,
  INSTRUMENT_INDEXES,
];

export const migrateDatabase = async (
  database: SqlDatabase,
  migrations: string[][] = MIGRATIONS,
): Promise<void> => {
  const { user_version: currentVersion } = await queryRow<{
    user_version: number;
  }>(database, 'PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new Error(
      `user_version ${currentVersion} exceeds supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations
    .slice(currentVersion)
    .entries()) {
    await database.transaction(async executor => {
      for (const statement of statements) {
        await executor.execute(statement);
      }
      await executor.execute(
        `PRAGMA user_version = ${currentVersion + index + 1}`,
      );
    });
  }
};
