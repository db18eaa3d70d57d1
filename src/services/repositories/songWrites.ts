import { RecordNotFoundError } from '@/types/errors';
import type {
  InstrumentReplacement,
  SongEdit,
  SongFields,
} from '@/types/shows';
import { pickChangedFields } from '@/utils/changes';
import { groupByKey } from '@/utils/collections';
import { createId } from '@/utils/ids';
import { getNameKey } from '@/utils/searchText';
import { applySortOrder } from '@/utils/sortOrder';

import { getRecord, listRecordsById } from '../database/recordQueries';
import {
  createRecord,
  saveRecord,
  saveRecords,
  updateRecord,
  updateRecords,
} from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import {
  chooseTuningId,
  listLibraryPresets,
  listSetlistPresets,
} from './songQueries';

/** The presets of a deleted show stay for a while, and a write to them would be invisible. */
export const assertShowExists = async (
  transaction: Transaction,
  showId: string,
): Promise<void> => {
  if ((await getRecord(transaction, 'show', showId)) === null) {
    throw new RecordNotFoundError('show', showId);
  }
};

export const saveSetlistOrder = (
  transaction: Transaction,
  showId: string,
  presetIds: string[],
): Promise<void> =>
  saveRecord(transaction, 'sort_order', { id: showId, childIds: presetIds });

/** Creates a preset for each of `songs`. Throws `RecordNotFoundError` when the show is deleted. */
export const appendSongs = async (
  transaction: Transaction,
  showId: string,
  songs: SongFields[],
): Promise<void> => {
  await assertShowExists(transaction, showId);
  const currentPresets = await listSetlistPresets(transaction, showId);
  const newPresets = songs.map(song => ({
    ...song,
    id: createId(),
    showId,
    createdAt: transaction.now,
  }));
  await saveRecords(transaction, 'song_preset', newPresets);
  await saveSetlistOrder(
    transaction,
    showId,
    [...currentPresets, ...newPresets].map(preset => preset.id),
  );
};

/** Appends copies in the order of `presetIds`, so that a later edit changes one show only. */
export const copySongs = async (
  transaction: Transaction,
  showId: string,
  presetIds: string[],
): Promise<void> => {
  const presets = await listRecordsById(transaction, 'song_preset', presetIds);
  await appendSongs(transaction, showId, applySortOrder(presets, presetIds));
};

const createLibrarySong = (
  transaction: Transaction,
  fields: SongFields,
): Promise<string> =>
  createRecord(transaction, 'song_preset', {
    ...fields,
    showId: null,
    createdAt: transaction.now,
  });

/** Replaces the library's song with the same title and instrument, if there is one. */
const copyToLibrary = async (
  transaction: Transaction,
  fields: SongFields,
): Promise<void> => {
  const candidates = await listLibraryPresets(transaction, fields.songTitle);
  const existingPreset = candidates.find(
    ({ songTitle, instrumentId }) =>
      instrumentId === fields.instrumentId &&
      getNameKey(songTitle) === getNameKey(fields.songTitle),
  );
  if (existingPreset) {
    await updateRecord(transaction, 'song_preset', existingPreset.id, fields);
  } else {
    await createLibrarySong(transaction, fields);
  }
};

export const saveSong = async (
  transaction: Transaction,
  { showId, initial, fields, saveToLibrary }: SongEdit,
): Promise<void> => {
  if (initial !== null) {
    if (showId !== null) {
      await assertShowExists(transaction, showId);
    }
    const changes = pickChangedFields(initial, fields);
    await updateRecord(transaction, 'song_preset', initial.id, changes);
  } else if (showId === null) {
    await createLibrarySong(transaction, fields);
  } else {
    await appendSongs(transaction, showId, [fields]);
  }
  if (saveToLibrary) {
    await copyToLibrary(transaction, fields);
  }
};

/**
 * Changes the instrument of one show's songs. Each keeps its tuning if that fits `replacement`.
 * Returns the number of songs.
 */
export const replaceInstrument = async (
  transaction: Transaction,
  { showId, instrumentId, replacement }: InstrumentReplacement,
): Promise<number> => {
  const setlist = await listSetlistPresets(transaction, showId);
  const presets = setlist.filter(
    preset => preset.instrumentId === instrumentId,
  );
  const presetsByTuning = groupByKey(presets, preset => preset.tuningId);

  for (const [currentId, group] of presetsByTuning) {
    const tuningId = await chooseTuningId(transaction, replacement, currentId);
    await updateRecords(
      transaction,
      'song_preset',
      group.map(preset => preset.id),
      ({ capo }) => ({
        instrumentId: replacement.id,
        tuningId,
        capo: replacement.type.strings === null ? 0 : capo,
      }),
    );
  }
  return presets.length;
};
