import type { BulkEdit, SelectionSummary } from '@/types/collection';
import type { Instrument } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import { pickChangedFields } from '@/utils/changes';
import { getNameKey } from '@/utils/searchText';

import { updateRecords } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { ensureLabel, ensureLabels, listLabels } from './labels';

type EditedFields = Partial<
  Pick<Instrument, 'locationId' | 'tagIds' | 'favorite'>
>;

/** Two devices can add the same name, so one tag can have several ids. */
const listTagIds = async (
  reader: SqlReader,
  name: string,
): Promise<string[]> => {
  const tags = await listLabels(reader, 'tag');
  return tags.find(tag => getNameKey(tag.name) === getNameKey(name))?.ids ?? [];
};

/** Creates the label that `edit` needs, and returns the function that edits one instrument. */
const prepareEdit = async (
  transaction: Transaction,
  edit: BulkEdit,
): Promise<(instrument: Instrument) => EditedFields> => {
  switch (edit.kind) {
    case 'move': {
      const locationId = await ensureLabel(
        transaction,
        'location',
        edit.locationName,
      );
      return () => ({ locationId });
    }
    case 'addTag': {
      const getTagId = await ensureLabels(transaction, 'tag', [edit.tagName]);
      const addedId = getTagId(edit.tagName);
      const equivalentIds = await listTagIds(transaction, edit.tagName);
      return ({ tagIds }) =>
        tagIds.some(id => equivalentIds.includes(id))
          ? {}
          : { tagIds: [...tagIds, addedId] };
    }
    case 'removeTag': {
      const removedIds = await listTagIds(transaction, edit.tagName);
      return ({ tagIds }) => ({
        tagIds: tagIds.filter(id => !removedIds.includes(id)),
      });
    }
    case 'setFavorite':
      return () => ({ favorite: edit.favorite });
  }
};

/** Skips ids that are missing or deleted. Returns the number of instruments that changed. */
export const applyBulkEdit = async (
  transaction: Transaction,
  ids: string[],
  edit: BulkEdit,
): Promise<number> => {
  const getFields = await prepareEdit(transaction, edit);
  let changedCount = 0;
  await updateRecords(transaction, 'instrument', ids, instrument => {
    const changes = pickChangedFields(instrument, getFields(instrument));
    if (Object.keys(changes).length > 0) {
      changedCount += 1;
    }
    return changes;
  });
  return changedCount;
};

type SelectionRow = {
  deletedId: string | null;
  favorite: number | null;
  /** A JSON array, or null for a deleted instrument. */
  tagIds: string | null;
};

export const summarizeSelection = async (
  reader: SqlReader,
  ids: string[],
): Promise<SelectionSummary> => {
  const [rows, tags] = await Promise.all([
    reader.query<SelectionRow>(
      `SELECT DISTINCT iif(deleted, instrument.id, NULL) AS deletedId, favorite, tag_ids AS tagIds
       FROM json_each(?) AS selected CROSS JOIN instrument ON instrument.id = selected.value`,
      [JSON.stringify(ids)],
    ),
    listLabels(reader, 'tag'),
  ]);
  const liveRows = rows.filter(row => row.deletedId === null);
  const usedTagIds = new Set<string>(
    rows.flatMap(row => JSON.parse(row.tagIds ?? '[]')),
  );

  return {
    deletedIds: rows.flatMap(row => row.deletedId ?? []),
    areAllFavorites:
      liveRows.length > 0 && liveRows.every(row => row.favorite === 1),
    tagNames: tags
      .filter(tag => tag.ids.some(id => usedTagIds.has(id)))
      .map(tag => tag.name),
  };
};
