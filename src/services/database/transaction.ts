import type { Entity } from '@/types/records';
import type { SqlExecutor } from '@/types/sql';

import type { Table } from './tables';

/** One atomic write. Repository functions take it first, so that they compose. */
export type Transaction = SqlExecutor & {
  /** Epoch milliseconds, corrected by the offset from the server's clock. */
  now: number;
  /** The calendar date on the device. */
  today: string;
  /** Announced to subscribers after the commit. */
  changedTables: Set<Table>;
  /** Entities written by an edit or an import, as opposed to a pull. */
  queuedEntities: Set<Entity>;
};
