import type { Entity, LiveRecord } from '@/types/records';
import type { SqlReader, SqlValue } from '@/types/sql';

import { IN_JSON_ARRAY } from './sql';

/** `where` and `orderBy` are SQL written in the source. Values go in `parameters`. */
type ListOptions = {
  where?: string;
  parameters?: SqlValue[];
  orderBy?: string;
};

export type DataRow = { id: string; data: string };

export const parseDataRow = <E extends Entity>(
  row: DataRow,
): LiveRecord<E> => ({
  ...JSON.parse(row.data),
  id: row.id,
});

export const listRecords = async <E extends Entity>(
  reader: SqlReader,
  entity: E,
  { where = 'TRUE', parameters, orderBy = 'id' }: ListOptions = {},
): Promise<LiveRecord<E>[]> => {
  const rows = await reader.query<DataRow>(
    `SELECT id, data FROM ${entity}
     WHERE deleted = 0 AND (${where})
     ORDER BY ${orderBy}`,
    parameters,
  );
  return rows.map(parseDataRow<E>);
};

export const listRecordsById = <E extends Entity>(
  reader: SqlReader,
  entity: E,
  ids: string[],
): Promise<LiveRecord<E>[]> =>
  listRecords(reader, entity, {
    where: `id ${IN_JSON_ARRAY}`,
    parameters: [JSON.stringify(ids)],
  });

/** Returns null for a record that is missing or deleted. */
export const getRecord = async <E extends Entity>(
  reader: SqlReader,
  entity: E,
  id: string,
): Promise<LiveRecord<E> | null> => {
  const [record] = await listRecordsById(reader, entity, [id]);
  return record ?? null;
};
