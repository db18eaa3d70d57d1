import type { FileStorage } from '@/types/files';
import type { Mod, ModEdit } from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { groupByKey } from '@/utils/collections';

import { listRecords } from '../database/recordQueries';
import { deleteRecords } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { saveEntry } from './historyEntries';
import { savePhotos } from './photos';

/** Returns the instrument's customizations with their photos, newest first. */
export const listMods = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<Mod[]> => {
  const ofInstrument = {
    where: 'instrument_id = ?',
    parameters: [instrumentId],
  };
  const [customizations, photos] = await Promise.all([
    listRecords(reader, 'customization', {
      ...ofInstrument,
      orderBy: 'date DESC, created_at DESC, id DESC',
    }),
    listRecords(reader, 'photo', ofInstrument),
  ]);
  const photosByMod = groupByKey(photos, photo => photo.customizationId);
  return customizations.map(customization => ({
    ...customization,
    photos: photosByMod.get(customization.id) ?? [],
  }));
};

export const saveMod = async (
  transaction: Transaction,
  fileStorage: FileStorage,
  { instrumentId, initial, fields }: ModEdit,
): Promise<void> => {
  const { photos, ...data } = fields;
  const id = await saveEntry(transaction, 'customization', {
    instrumentId,
    initial,
    fields: data,
  });
  await savePhotos(transaction, fileStorage, {
    instrumentId,
    customizationId: id,
    initialIds: initial?.photos.map(photo => photo.id) ?? [],
    drafts: photos,
  });
};

/** Leaves the mod's photo in place, for `purgeExpiredChildren`. */
export const deleteMod = (
  transaction: Transaction,
  { id }: Mod,
): Promise<void> => deleteRecords(transaction, 'customization', [id]);
