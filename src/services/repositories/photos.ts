import type { FileStorage } from '@/types/files';
import type { Photo, PhotoDraft } from '@/types/photos';
import type { SqlReader } from '@/types/sql';
import { isSameJson } from '@/utils/changes';
import { groupByKey, indexById } from '@/utils/collections';
import { applySortOrder } from '@/utils/sortOrder';

import { listRecords, listRecordsById } from '../database/recordQueries';
import {
  deleteRecords,
  saveRecord,
  saveRecords,
} from '../database/recordWrites';
import { IN_JSON_ARRAY } from '../database/sql';
import type { Table } from '../database/tables';
import type { Transaction } from '../database/transaction';
import { storePhotoFile } from '../files/photoFiles';

type PhotoEdit = Pick<Photo, 'instrumentId' | 'customizationId'> & {
  /** The ids that the editor opened with. A photo that synced in since is left alone. */
  initialIds: string[];
  drafts: PhotoDraft[];
};

/** The tables that `VISIBLE_PHOTOS` reads. */
export const VISIBLE_PHOTO_TABLES: Table[] = [
  'photo',
  'instrument',
  'customization',
];

/** A subquery of the photos whose instrument, and mod if any, are live. */
export const VISIBLE_PHOTOS = `(
  SELECT photo.id, photo.media_key FROM photo
  JOIN instrument ON instrument.id = photo.instrument_id AND instrument.deleted = 0
  LEFT JOIN customization ON customization.id = photo.customization_id
  WHERE photo.customization_id IS NULL OR customization.deleted = 0
)`;

/** Returns each instrument's own photos in display order, keyed by instrument id. */
export const listPhotosByInstrument = async (
  reader: SqlReader,
  instrumentIds: string[],
): Promise<Map<string, Photo[]>> => {
  const photos = await listRecords(reader, 'photo', {
    where: `instrument_id ${IN_JSON_ARRAY} AND customization_id IS NULL`,
    parameters: [JSON.stringify(instrumentIds)],
    orderBy: 'instrument_id',
  });
  const groups = groupByKey(photos, photo => photo.instrumentId);
  const sortOrders = indexById(
    await listRecordsById(reader, 'sort_order', [...groups.keys()]),
  );
  return new Map(
    [...groups].map(([instrumentId, group]) => [
      instrumentId,
      applySortOrder(group, sortOrders.get(instrumentId)?.childIds),
    ]),
  );
};

/** Applies an editor's additions, removals and order, and stores the new files. */
export const savePhotos = async (
  transaction: Transaction,
  fileStorage: FileStorage,
  { instrumentId, customizationId, initialIds, drafts }: PhotoEdit,
): Promise<void> => {
  const childIds = drafts.map(draft => draft.id);
  if (isSameJson(childIds, initialIds)) {
    return;
  }

  const addedDrafts = drafts.filter(draft => !initialIds.includes(draft.id));
  for (const { mediaKey, temporaryPath } of addedDrafts) {
    if (temporaryPath !== null) {
      await storePhotoFile(fileStorage, temporaryPath, mediaKey);
    }
  }
  await saveRecords(
    transaction,
    'photo',
    addedDrafts.map(({ id, mediaKey }) => ({
      id,
      instrumentId,
      customizationId,
      mediaKey,
      createdAt: transaction.now,
    })),
  );
  await deleteRecords(
    transaction,
    'photo',
    initialIds.filter(id => !childIds.includes(id)),
  );
  if (customizationId === null) {
    await saveRecord(transaction, 'sort_order', { id: instrumentId, childIds });
  }
};
