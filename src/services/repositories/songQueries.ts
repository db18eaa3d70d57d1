import type { InstrumentSummary } from '@/types/instruments';
import type { Song, SongPreset, SongSource } from '@/types/shows';
import type { SqlFragment, SqlReader } from '@/types/sql';
import { indexById, removeDuplicates } from '@/utils/collections';
import { splitSearchWords } from '@/utils/searchText';
import {
  buildInstrumentLabels,
  REMOVED_INSTRUMENT_LABEL,
} from '@/utils/shows/instrumentLabels';
import { applySortOrder } from '@/utils/sortOrder';
import {
  filterTuningsByLayout,
  findStandardTuning,
  getStringLayout,
} from '@/utils/tunings';

import { getRecord, listRecords } from '../database/recordQueries';
import { joinConditions, queryIds } from '../database/sql';
import type { Table } from '../database/tables';

import {
  INSTRUMENT_SUMMARY_TABLES,
  listInstrumentSummaries,
} from './instrumentSummaries';
import { getStringHistory } from './stringSets';
import { listTunings } from './tunings';

/** The tables that a list of `Song` reads. */
export const SONG_TABLES: Table[] = [
  ...INSTRUMENT_SUMMARY_TABLES,
  'show',
  'song_preset',
  'tuning',
];

/** Excludes the presets of a deleted show, which stay in their table for 30 days. */
export const IS_VISIBLE_PRESET =
  '(show_id IS NULL OR show_id IN (SELECT id FROM show WHERE deleted = 0))';

const MAX_RECENT_INSTRUMENT_COUNT = 5;

const addTitleConditions = (
  condition: SqlFragment,
  searchText: string,
): SqlFragment => {
  const wordConditions = splitSearchWords(searchText).map(word => ({
    sql: 'instr(search_text, ?) > 0',
    parameters: [word],
  }));
  return joinConditions([condition, ...wordConditions], 'AND');
};

const listPresets = (
  reader: SqlReader,
  { sql, parameters }: SqlFragment,
): Promise<SongPreset[]> =>
  listRecords(reader, 'song_preset', {
    where: sql,
    parameters,
    orderBy: 'search_text, id',
  });

export const listLibraryPresets = (
  reader: SqlReader,
  searchText: string,
): Promise<SongPreset[]> => {
  const condition = { sql: 'show_id IS NULL', parameters: [] };
  return listPresets(reader, addTitleConditions(condition, searchText));
};

export const listSetlistPresets = async (
  reader: SqlReader,
  showId: string,
  searchText = '',
): Promise<SongPreset[]> => {
  const condition = { sql: 'show_id = ?', parameters: [showId] };
  const [presets, sortOrder] = await Promise.all([
    listPresets(reader, addTitleConditions(condition, searchText)),
    getRecord(reader, 'sort_order', showId),
  ]);
  return applySortOrder(presets, sortOrder?.childIds);
};

/** Returns one of each group of identical presets, from the library and the other live shows. */
const listDistinctPresets = (
  reader: SqlReader,
  excludedShowId: string,
  searchText: string,
): Promise<SongPreset[]> => {
  const condition = {
    sql: `${IS_VISIBLE_PRESET} AND show_id IS NOT ?`,
    parameters: [excludedShowId],
  };
  const { sql, parameters } = addTitleConditions(condition, searchText);
  return listPresets(reader, {
    sql: `id IN (
      SELECT min(id) FROM song_preset
      WHERE deleted = 0 AND ${sql}
      GROUP BY search_text,
        json_extract(data, '$.instrumentId', '$.tuningId', '$.capo', '$.ampSettings', '$.effects')
    )`,
    parameters,
  });
};

const listSourcePresets = (
  reader: SqlReader,
  source: SongSource,
  searchText: string,
): Promise<SongPreset[]> => {
  switch (source.kind) {
    case 'library':
      return listLibraryPresets(reader, searchText);
    case 'show':
      return listSetlistPresets(reader, source.showId, searchText);
    case 'all':
      return listDistinctPresets(reader, source.excludedShowId, searchText);
  }
};

/** Returns a show's songs in setlist order, and those of any other source by title. */
export const listSongs = async (
  reader: SqlReader,
  source: SongSource,
  searchText = '',
): Promise<Song[]> => {
  const presets = await listSourcePresets(reader, source, searchText);
  const [instruments, tunings] = await Promise.all([
    listInstrumentSummaries(
      reader,
      removeDuplicates(presets.map(preset => preset.instrumentId)),
    ),
    listTunings(reader),
  ]);
  const instrumentsById = indexById(instruments);
  const labelsById = buildInstrumentLabels(instruments);
  const tuningsById = indexById(tunings);

  return presets.map(preset => {
    const { instrumentId, tuningId } = preset;
    return {
      ...preset,
      instrument: instrumentsById.get(instrumentId) ?? null,
      instrumentLabel: labelsById.get(instrumentId) ?? REMOVED_INSTRUMENT_LABEL,
      tuning: tuningId === null ? null : (tuningsById.get(tuningId) ?? null),
    };
  });
};

/** Returns the owned instruments of the most recently added songs, latest first. */
export const listRecentInstruments = async (
  reader: SqlReader,
): Promise<InstrumentSummary[]> => {
  const ids = await queryIds(
    reader,
    `SELECT instrument_id AS id FROM song_preset
     WHERE ${IS_VISIBLE_PRESET}
     GROUP BY instrument_id
     HAVING (SELECT status FROM instrument WHERE instrument.id = instrument_id) = 'owned'
     ORDER BY max(created_at) DESC, count(*) DESC, instrument_id
     LIMIT ${MAX_RECENT_INSTRUMENT_COUNT}`,
  );
  return listInstrumentSummaries(reader, ids);
};

/**
 * Returns the first tuning that fits `instrument` among `preferredId`, that of its active
 * string set, and its standard one.
 */
export const chooseTuningId = async (
  reader: SqlReader,
  instrument: InstrumentSummary,
  preferredId: string | null,
): Promise<string | null> => {
  const layout = getStringLayout(instrument);
  if (layout === null) {
    return null;
  }
  const [tunings, { activeSet }] = await Promise.all([
    listTunings(reader),
    getStringHistory(reader, instrument.id),
  ]);
  const fittingTunings = filterTuningsByLayout(tunings, layout);
  const fittingId = [preferredId, activeSet?.tuningId].find(id =>
    fittingTunings.some(tuning => tuning.id === id),
  );
  return fittingId ?? findStandardTuning(layout)?.id ?? null;
};
