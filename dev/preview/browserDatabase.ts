import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { SqlDatabase } from '@/types/sql';

import { createSqlJsDatabase } from '../fakes/sqlJsDatabase';

import { openPersistentStore } from './persistentStore';

const DATABASE_KEY = 'tonecase.sqlite';

export const openBrowserDatabase = async (): Promise<SqlDatabase> => {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const store = await openPersistentStore('database');
  const connection = new Database(store.initialValues.get(DATABASE_KEY));

  return createSqlJsDatabase(connection, bytes =>
    store.writeValue(DATABASE_KEY, bytes),
  );
};
