import { DuplicateNameError } from '@/types/errors';
import type { InstrumentType } from '@/types/instruments';
import type { LiveRecord, RecordData } from '@/types/records';
import type { WithUsage } from '@/types/settings';
import type { SqlReader } from '@/types/sql';
import { BUILT_IN_TYPES, defineType } from '@/utils/builtInTypes';
import { pickChangedFields } from '@/utils/changes';
import { createId } from '@/utils/ids';
import { getNameKey } from '@/utils/searchText';
import { isInUse } from '@/utils/settings/usage';

import { listRecords } from '../database/recordQueries';
import {
  deleteRecords,
  saveRecord,
  updateRecord,
  updateRecords,
} from '../database/recordWrites';
import { queryIds } from '../database/sql';
import type { Transaction } from '../database/transaction';

import { addUsageCounts } from './usageCounts';
import { HIDDEN_ITEM_IDS } from './wishlists';

type CustomType = LiveRecord<'instrument_type'>;

const getDefaultStrings = (record: CustomType): InstrumentType['strings'] => {
  if (record.isGuitarLike || record.category === 'guitars') {
    return { defaultCount: 6, family: null };
  }
  return record.category === 'strings'
    ? { defaultCount: 4, family: null }
    : null;
};

const toInstrumentType = (record: CustomType): InstrumentType =>
  defineType(record.id, record.name, record.category, {
    isCustom: true,
    isGuitarLike: record.isGuitarLike,
    strings: getDefaultStrings(record),
  });

/** Returns the custom types in alphabetical order, then the built-in ones. */
export const listInstrumentTypes = async (
  reader: SqlReader,
): Promise<InstrumentType[]> => {
  const records = await listRecords(reader, 'instrument_type', {
    orderBy: 'search_text, id',
  });
  return [...records.map(toInstrumentType), ...BUILT_IN_TYPES];
};

const assertUniqueName = async (
  reader: SqlReader,
  name: string,
  typeId: string,
): Promise<void> => {
  const types = await listInstrumentTypes(reader);
  const nameKey = getNameKey(name);
  if (
    types.some(type => type.id !== typeId && getNameKey(type.name) === nameKey)
  ) {
    throw new DuplicateNameError('instrument_type', name);
  }
};

export type CustomTypeEdit = {
  /** The type as it was when its sheet opened; null for a new one. */
  initial: CustomType | null;
  fields: RecordData<'instrument_type'>;
};

/** Throws `DuplicateNameError` when the edit sets a name that another type has. */
export const saveCustomType = async (
  transaction: Transaction,
  { initial, fields }: CustomTypeEdit,
): Promise<InstrumentType> => {
  const record = { ...fields, id: initial?.id ?? createId() };
  if (fields.name !== initial?.name) {
    await assertUniqueName(transaction, fields.name, record.id);
  }
  if (initial === null) {
    await saveRecord(transaction, 'instrument_type', record);
  } else {
    const changes = pickChangedFields(initial, fields);
    await updateRecord(transaction, 'instrument_type', initial.id, changes);
  }
  return toInstrumentType(record);
};

export const listCustomTypesWithUsage = async (
  reader: SqlReader,
): Promise<WithUsage<InstrumentType>[]> => {
  const types = await listInstrumentTypes(reader);
  return addUsageCounts(
    reader,
    'instrument_type',
    types.filter(type => type.isCustom),
  );
};

/** Throws while an instrument or a wishlist item has the type. */
export const deleteCustomType = async (
  transaction: Transaction,
  typeId: string,
): Promise<void> => {
  const usages = await addUsageCounts(transaction, 'instrument_type', [
    { id: typeId },
  ]);
  if (usages.some(isInUse)) {
    throw new Error(`typeId "${typeId}" is still referenced`);
  }
  await deleteRecords(transaction, 'instrument_type', [typeId]);
};

export type TypeReplacement = { typeId: string; replacementTypeId: string };

/** Reassigns the instruments and visible wishlist items of a custom type, then deletes it. */
export const replaceCustomType = async (
  transaction: Transaction,
  { typeId, replacementTypeId }: TypeReplacement,
): Promise<void> => {
  for (const entity of ['instrument', 'wishlist_item'] as const) {
    const ids = await queryIds(
      transaction,
      `SELECT id FROM ${entity} WHERE type_id = ? AND id NOT IN ${HIDDEN_ITEM_IDS}`,
      [typeId],
    );
    await updateRecords(transaction, entity, ids, () => ({
      typeId: replacementTypeId,
    }));
  }
  await deleteCustomType(transaction, typeId);
};
