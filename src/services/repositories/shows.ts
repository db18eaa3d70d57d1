import { RecordNotFoundError } from '@/types/errors';
import type { LiveRecord, RecordData } from '@/types/records';
import type {
  Show,
  ShowFields,
  ShowPlan,
  ShowSchedule,
  ShowSummary,
  SongPreset,
} from '@/types/shows';
import type { SqlReader } from '@/types/sql';

import {
  getRecord,
  listRecords,
  listRecordsById,
  parseDataRow,
  type DataRow,
} from '../database/recordQueries';
import {
  createRecord,
  deleteRecords,
  saveRecord,
  saveRecords,
} from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { listSetlistPresets, listSongs } from './songQueries';
import { appendSongs } from './songWrites';

/** Every record that belongs to one show. */
type ShowRecords = {
  shows: Show[];
  presets: SongPreset[];
  sortOrders: LiveRecord<'sort_order'>[];
  packingChecks: LiveRecord<'packing_check'>[];
};

/** A cancelled show stays upcoming until its date has passed. The parameter is today's date. */
const IS_UPCOMING = `(date >= ? AND data ->> '$.status' <> 'done')`;

const getId = (record: { id: string }): string => record.id;

export const getShowSchedule = async (
  reader: SqlReader,
  today: string,
): Promise<ShowSchedule> => {
  const listShows = async (
    where: string,
    direction: 'ASC' | 'DESC',
  ): Promise<ShowSummary[]> => {
    const rows = await reader.query<DataRow & { songCount: number }>(
      `SELECT id, data, (SELECT count(*) FROM song_preset WHERE show_id = show.id) AS songCount
       FROM show
       WHERE deleted = 0 AND ${where}
       ORDER BY date ${direction}, time ${direction}, id`,
      [today],
    );
    return rows.map(row => ({
      ...parseDataRow<'show'>(row),
      songCount: row.songCount,
    }));
  };

  return {
    upcoming: await listShows(IS_UPCOMING, 'ASC'),
    past: await listShows(`NOT ${IS_UPCOMING}`, 'DESC'),
  };
};

const listPackingChecks = (
  reader: SqlReader,
  showId: string,
): Promise<LiveRecord<'packing_check'>[]> =>
  listRecords(reader, 'packing_check', {
    where: 'show_id = ?',
    parameters: [showId],
  });

/** Returns null for a show that is missing or deleted. */
export const getShowPlan = async (
  reader: SqlReader,
  showId: string,
): Promise<ShowPlan | null> => {
  const [show, songs, packingChecks] = await Promise.all([
    getRecord(reader, 'show', showId),
    listSongs(reader, { kind: 'show', showId }),
    listPackingChecks(reader, showId),
  ]);
  const packedInstrumentIds = packingChecks
    .filter(check => check.packed)
    .map(check => check.instrumentId);
  return show && { show, songs, packedInstrumentIds };
};

/** Returns the id of the new show. */
export const createShow = (
  transaction: Transaction,
  fields: ShowFields,
): Promise<string> =>
  createRecord(transaction, 'show', {
    ...fields,
    status: 'planned',
    createdAt: transaction.now,
  });

/** Copies the setlist and not the packing checks. Returns the id of the new show. */
export const duplicateShow = async (
  transaction: Transaction,
  originalId: string,
  fields: ShowFields,
): Promise<string> => {
  if ((await getRecord(transaction, 'show', originalId)) === null) {
    throw new RecordNotFoundError('show', originalId);
  }
  const showId = await createShow(transaction, fields);
  const presets = await listSetlistPresets(transaction, originalId);
  await appendSongs(transaction, showId, presets);
  return showId;
};

/** Returns the deleted records, for `restoreShow`. */
export const deleteShow = async (
  transaction: Transaction,
  showId: string,
): Promise<ShowRecords> => {
  const shows = await listRecordsById(transaction, 'show', [showId]);
  const sortOrders = await listRecordsById(transaction, 'sort_order', [showId]);
  const presets = await listSetlistPresets(transaction, showId);
  const packingChecks = await listPackingChecks(transaction, showId);

  await deleteRecords(transaction, 'show', [showId]);
  await deleteRecords(transaction, 'sort_order', [showId]);
  await deleteRecords(transaction, 'song_preset', presets.map(getId));
  await deleteRecords(transaction, 'packing_check', packingChecks.map(getId));
  return { shows, sortOrders, presets, packingChecks };
};

export const restoreShow = async (
  transaction: Transaction,
  { shows, sortOrders, presets, packingChecks }: ShowRecords,
): Promise<void> => {
  await saveRecords(transaction, 'show', shows);
  await saveRecords(transaction, 'sort_order', sortOrders);
  await saveRecords(transaction, 'song_preset', presets);
  await saveRecords(transaction, 'packing_check', packingChecks);
};

export const savePackingCheck = (
  transaction: Transaction,
  check: RecordData<'packing_check'>,
): Promise<void> =>
  saveRecord(transaction, 'packing_check', {
    ...check,
    id: `${check.showId}:${check.instrumentId}`,
  });
