import { NitroSQLite } from 'react-native-nitro-sqlite';

import { DATABASE_FILE_NAME } from '@/platform/database';

/** The native connection outlives a reload from Metro, and the library refuses to open it twice. */
export const closeStaleConnection = (): void => {
  try {
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // The first load has no connection to close.
  }
};
