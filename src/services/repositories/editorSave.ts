import type { EditorFields, EditorSource } from '@/types/editor';
import type { FileStorage } from '@/types/files';
import { getInstrumentChanges } from '@/utils/editor/instrumentDraft';

import { getRecord } from '../database/recordQueries';
import { saveRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { applyBulkEdit } from './bulkEdits';
import { createInstrument, updateInstrument } from './instruments';
import { savePhotos } from './photos';
import { markWishlistItemBought } from './wishlistItems';

/** Applies only the user's additions and removals, so a tag change that synced in survives. */
const saveTagChanges = async (
  transaction: Transaction,
  id: string,
  initialNames: string[],
  submittedNames: string[],
): Promise<void> => {
  const removedNames = initialNames.filter(
    name => !submittedNames.includes(name),
  );
  const addedNames = submittedNames.filter(
    name => !initialNames.includes(name),
  );
  for (const tagName of removedNames) {
    await applyBulkEdit(transaction, [id], { kind: 'removeTag', tagName });
  }
  for (const tagName of addedNames) {
    await applyBulkEdit(transaction, [id], { kind: 'addTag', tagName });
  }
};

const writeInstrument = async (
  transaction: Transaction,
  { target, draft }: EditorSource,
  fields: Omit<EditorFields, 'photos'>,
): Promise<string> => {
  if (target.kind === 'new') {
    const id = await createInstrument(transaction, fields);
    if (target.wishlistItemId !== null) {
      await markWishlistItemBought(transaction, target.wishlistItemId, id);
    }
    return id;
  }

  const { id } = target.instrument;
  // The edit is later than a deletion that synced in while the editor was open, so it wins.
  if ((await getRecord(transaction, 'instrument', id)) === null) {
    await saveRecord(transaction, 'instrument', target.instrument);
  }
  const { tagNames, ...otherFields } = fields;
  await updateInstrument(
    transaction,
    id,
    getInstrumentChanges(draft, otherFields),
  );
  await saveTagChanges(transaction, id, draft.tagNames, tagNames);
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
