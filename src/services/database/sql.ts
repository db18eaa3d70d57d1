import type {
  SqlExecutor,
  SqlFragment,
  SqlReader,
  SqlValue,
} from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

/** Follows a column name. Its one parameter is a JSON array of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Runs a statement that always returns a row, such as an aggregate. */
export const queryRow = async <Row>(
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> => {
  const [row] = await reader.query<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row from statement: ${sql}`);
  }
  return row;
};

/** Runs a statement that selects a column named `id`. */
export const queryIds = async (
  reader: SqlReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<string[]> => {
  const rows = await reader.query<{ id: string }>(sql, parameters);
  return rows.map(row => row.id);
};

export const isTableEmpty = async (
  reader: SqlReader,
  table: string,
): Promise<boolean> => {
  const rows = await reader.query(`SELECT 1 FROM ${table} LIMIT 1`);
  return rows.length === 0;
};

/** Inserts `rows`, replacing those with the same primary key. */
export const replaceRows = async (
  executor: SqlExecutor,
  table: string,
  columns: string[],
  rows: SqlValue[][],
): Promise<void> => {
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await executor.execute(
      `REPLACE INTO ${table} (${columns.join()})
       VALUES ${chunk.map(() => placeholders).join()}`,
      chunk.flat(),
    );
  }
};

export const joinConditions = (
  conditions: SqlFragment[],
  operator: 'AND' | 'OR',
): SqlFragment => ({
  sql: `(${conditions.map(condition => condition.sql).join(` ${operator} `)})`,
  parameters: conditions.flatMap(condition => condition.parameters),
});
