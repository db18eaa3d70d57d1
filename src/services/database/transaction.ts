import type { Entity, KnownEnvelope } from '@/types/records';
import type { SqlExecutor } from '@/types/sql';

import type { Table } from './tables';

/** The versions that one write stored in one table, each with the version that it replaced. */
export type EditBatch = {
  entity: Entity;
  edits: { replaced: KnownEnvelope | undefined; written: KnownEnvelope }[];
};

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
  /** Collects the edits of a write that can be undone. */
  editLog?: EditBatch[];
};
