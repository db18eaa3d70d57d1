import type { RecordData } from '@/types/records';
import type {
  ShowFields,
  ShowPlan,
  ShowSchedule,
  ShowSummary,
} from '@/types/shows';
import type { SqlReader } from '@/types/sql';

import {
  getRecord,
  listRecords,
  parseDataRow,
  type DataRow,
} from '../database/recordQueries';
import {
  createRecord,
  deleteRecords,
  saveRecord,
} from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { listSetlistPresets, listSongs } from './songQueries';
import { appendSongs, assertShowExists } from './songWrites';

/** A cancelled show stays upcoming until its date has passed. The parameter is today's date. */
const IS_UPCOMING = `(date >= ? AND data ->> '$.status' <> 'done')`;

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

/** Returns null for a show that is missing or deleted. */
export const getShowPlan = async (
  reader: SqlReader,
  showId: string,
): Promise<ShowPlan | null> => {
  const [show, songs, packingChecks] = await Promise.all([
    getRecord(reader, 'show', showId),
    listSongs(reader, { kind: 'show', showId }),
    listRecords(reader, 'packing_check', {
      where: 'show_id = ?',
      parameters: [showId],
    }),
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
  await assertShowExists(transaction, originalId);
  const showId = await createShow(transaction, fields);
  const presets = await listSetlistPresets(transaction, originalId);
  await appendSongs(transaction, showId, presets);
  return showId;
};

/** Leaves the setlist in place, for `purgeExpiredChildren`. */
export const deleteShow = (
  transaction: Transaction,
  showId: string,
): Promise<void> => deleteRecords(transaction, 'show', [showId]);

export const savePackingCheck = (
  transaction: Transaction,
  check: RecordData<'packing_check'>,
): Promise<void> =>
  saveRecord(transaction, 'packing_check', {
    ...check,
    id: `${check.showId}:${check.instrumentId}`,
  });
