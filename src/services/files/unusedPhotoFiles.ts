import type { FileStorage } from '@/types/files';
import { ENTITIES } from '@/types/records';

import type { RecordStore } from '../database/recordStore';
import { queryIds } from '../database/sql';
import type { Transaction } from '../database/transaction';

import {
  getPhotoDirectory,
  getPhotoFileName,
  getThumbnailDirectory,
} from './photoFiles';

/** Selects, as `id`, every media key that something on this device lists. */
export const LISTED_MEDIA_KEYS_QUERY = [
  ...ENTITIES,
  'unknown_record',
  'replaced_edit',
]
  .map(
    table =>
      `SELECT listed.value AS id FROM ${table}, json_each(media_keys) AS listed
       WHERE media_keys <> '[]'`,
  )
  .join(' UNION ');

/** Longer than a toast offers Undo. */
const UNDO_TIMEOUT_MS = 60_000;

const hasUndoablePhotoDeletion = async (
  transaction: Transaction,
): Promise<boolean> => {
  const rows = await transaction.query(
    'SELECT 1 FROM photo WHERE deleted = 1 AND abs(updated_at - ?) < ? LIMIT 1',
    [transaction.now, UNDO_TIMEOUT_MS],
  );
  return rows.length > 0;
};

/** Deletes nothing while Undo could restore a photo; the next call deletes those files. */
export const deleteUnusedPhotoFiles = async (
  recordStore: RecordStore,
  fileStorage: FileStorage,
): Promise<void> => {
  const files = await fileStorage.listDirectory(getPhotoDirectory(fileStorage));

  // The transaction keeps a concurrent save from listing a file between the check and the deletion.
  await recordStore.write(async transaction => {
    if (await hasUndoablePhotoDeletion(transaction)) {
      return;
    }
    const mediaKeys = await queryIds(transaction, LISTED_MEDIA_KEYS_QUERY);
    const usedFileNames = new Set(mediaKeys.map(getPhotoFileName));
    for (const file of files.filter(({ name }) => !usedFileNames.has(name))) {
      await fileStorage.deletePath(
        `${getThumbnailDirectory(fileStorage)}/${file.name}`,
      );
      await fileStorage.deletePath(file.path);
    }
    await transaction.execute(
      `DELETE FROM media_upload WHERE media_key NOT IN (${LISTED_MEDIA_KEYS_QUERY})`,
    );
  });
};
