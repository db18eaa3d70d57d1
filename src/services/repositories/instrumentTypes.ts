import { DuplicateNameError } from '@/types/errors';
import type { InstrumentType } from '@/types/instruments';
import type { LiveRecord } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { BUILT_IN_TYPES, defineType } from '@/utils/builtInTypes';
import { getNameKey } from '@/utils/searchText';

import { listRecords } from '../database/recordQueries';
import { saveRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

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

/** Creates or updates. Throws `DuplicateNameError` when another type has the name. */
export const saveCustomType = async (
  transaction: Transaction,
  record: CustomType,
): Promise<InstrumentType> => {
  const types = await listInstrumentTypes(transaction);
  const nameKey = getNameKey(record.name);
  if (
    types.some(
      ({ id, name }) => id !== record.id && getNameKey(name) === nameKey,
    )
  ) {
    throw new DuplicateNameError('instrument_type', record.name);
  }
  await saveRecord(transaction, 'instrument_type', record);
  return toInstrumentType(record);
};
