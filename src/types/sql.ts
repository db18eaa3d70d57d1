export type SqlValue = string | number | null;

export type SqlReader = {
  /** Runs one statement and returns its rows, keyed by column name. */
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
};

export type SqlExecutor = SqlReader & {
  /** Runs one statement that returns no rows. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<void>;
};

export type SqlDatabase = SqlExecutor & {
  /**
   * Commits when `work` resolves; otherwise rolls back and rethrows its error.
   * Other statements wait for the transaction, so `work` must use only its `executor`.
   */
  transaction: <Result>(
    work: (executor: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
};

/** Part of a statement, with the values of its placeholders. */
export type SqlFragment = { sql: string; parameters: SqlValue[] };
