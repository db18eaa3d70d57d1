import type { BulkEdit, SelectionSummary } from '@/types/collection';
import type { Instrument } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import { pickChangedFields } from '@/utils/changes';
import { getNameKey } from '@/utils/searchText';

import { updateRecords } from '../database/recordWrites';
import { IN_JSON_ARRAY, queryIds, queryRow } from '../database/sql';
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

export const summarizeSelection = async (
  reader: SqlReader,
  ids: string[],
): Promise<SelectionSummary> => {
  const parameters = [JSON.stringify(ids)];
  const [{ minimumFavorite }, usedTagIds, tags, deletedIds] = await Promise.all(
    [
      queryRow<{ minimumFavorite: number | null }>(
        reader,
        `SELECT min(favorite) AS minimumFavorite FROM instrument WHERE id ${IN_JSON_ARRAY}`,
        parameters,
      ),
      queryIds(
        reader,
        `SELECT DISTINCT tag_id.value AS id
       FROM instrument, json_each(instrument.tag_ids) AS tag_id
       WHERE instrument.id ${IN_JSON_ARRAY}`,
        parameters,
      ),
      listLabels(reader, 'tag'),
      queryIds(
        reader,
        `SELECT id FROM instrument WHERE id ${IN_JSON_ARRAY} AND deleted = 1`,
        parameters,
      ),
    ],
  );
  return {
    deletedIds,
    areAllFavorites: minimumFavorite === 1,
    tagNames: tags
      .filter(tag => tag.ids.some(id => usedTagIds.includes(id)))
      .map(tag => tag.name),
  };
};
