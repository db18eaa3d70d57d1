import type { EditorFields, EditorSource } from '@/types/editor';
import type { FileStorage } from '@/types/files';
import { getInstrumentChanges } from '@/utils/editor/instrumentDraft';

import { getRecord } from '../database/recordQueries';
import { saveRecord, updateRecords } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { createInstrument, updateInstrument } from './instruments';
import { savePhotos } from './photos';

const writeInstrument = async (
  transaction: Transaction,
  { target, draft }: EditorSource,
  fields: Omit<EditorFields, 'photos'>,
): Promise<string> => {
  if (target.kind === 'new') {
    const id = await createInstrument(transaction, fields);
    if (target.wishlistItemId !== null) {
      // Skips an item that was deleted while the editor was open.
      await updateRecords(
        transaction,
        'wishlist_item',
        [target.wishlistItemId],
        () => ({ boughtInstrumentId: id }),
      );
    }
    return id;
  }

  const { id } = target.instrument;
  // The edit is later than a deletion that synced in while the editor was open, so it wins.
  if ((await getRecord(transaction, 'instrument', id)) === null) {
    await saveRecord(transaction, 'instrument', target.instrument);
  }
  await updateInstrument(transaction, id, getInstrumentChanges(draft, fields));
  return id;
};

/** Returns the id of the created or updated instrument. */
export const saveEditorFields = async (
  transaction: Transaction,
  fileStorage: FileStorage,
  source: EditorSource,
  { photos, ...fields }: EditorFields,
): Promise<string> => {
  const instrumentId = await writeInstrument(transaction, source, fields);
  await savePhotos(transaction, fileStorage, {
    instrumentId,
    customizationId: null,
    initialIds: source.draft.photos.map(photo => photo.id),
    drafts: photos,
  });
  return instrumentId;
};
