import { ENTITIES, type Entity } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { removeDuplicates } from '@/utils/collections';

import type { AppServices } from '../appServices';
import { reportProgress, type Progress } from '../chunkedWork';
import { ENVELOPE_COLUMNS } from '../database/envelopes';
import { queryRow } from '../database/sql';
import { parseEntityRow, type EntityRow } from '../database/unknownRecords';
import { getEffectiveCurrencyCode } from '../repositories/currency';

import { SCHEMA_VERSION } from './backupFormat';

type RecordTable = Entity | 'unknown_record';

const PAGE_SIZE = 1000;

const countRecords = async (reader: SqlReader): Promise<number> => {
  const counts = [...ENTITIES, 'unknown_record'].map(
    table => `(SELECT count(*) FROM ${table})`,
  );
  const { recordCount } = await queryRow<{ recordCount: number }>(
    reader,
    `SELECT ${counts.join(' + ')} AS recordCount`,
  );
  return recordCount;
};

const forEachPage = async (
  reader: SqlReader,
  table: RecordTable,
  processPage: (rows: EntityRow[]) => Promise<void>,
): Promise<void> => {
  const entityColumn = table === 'unknown_record' ? 'entity' : `'${table}'`;
  const readPage = (lastRowId = 0) =>
    reader.query<EntityRow & { rowId: number }>(
      `SELECT rowid AS rowId, ${entityColumn} AS entity, ${ENVELOPE_COLUMNS.join()}
       FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`,
      [lastRowId],
    );

  let rows = await readPage();
  while (rows.length > 0) {
    await processPage(rows);
    rows = await readPage(rows.at(-1)?.rowId);
  }
};

/** Writes data.json to `path`, a page at a time, and returns the media keys that it lists. */
export const writeDataFile = async (
  { fileStorage, clock, locale }: AppServices,
  reader: SqlReader,
  path: string,
  progress: Progress,
): Promise<string[]> => {
  const recordCount = await countRecords(reader);
  const mediaKeys: string[] = [];
  let writtenCount = 0;

  const writeArray = async (name: string, tables: RecordTable[]) => {
    let separator = '\n';
    const writePage = async (rows: EntityRow[]) => {
      const envelopes = rows.map(parseEntityRow);
      const lines = envelopes.map(envelope => JSON.stringify(envelope));
      await fileStorage.appendText(path, separator + lines.join(',\n'));
      separator = ',\n';
      mediaKeys.push(...envelopes.flatMap(envelope => envelope.mediaKeys));
      writtenCount += rows.length;
      await reportProgress(progress, writtenCount / recordCount);
    };

    await fileStorage.appendText(path, `,\n"${name}":[`);
    for (const table of tables) {
      await forEachPage(reader, table, writePage);
    }
    await fileStorage.appendText(path, ']');
  };

  const header = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: new Date(clock.now()).toISOString(),
    currency: await getEffectiveCurrencyCode(reader, locale),
  });
  // The object stays open until both arrays are written.
  await fileStorage.appendText(path, header.slice(0, -1));
  await writeArray('records', ENTITIES);
  await writeArray('unknownRecords', ['unknown_record']);
  await fileStorage.appendText(path, '}\n');
  return removeDuplicates(mediaKeys);
};
