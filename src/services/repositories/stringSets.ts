import type {
  StringHistory,
  StringSetEdit,
  StringSuggestions,
} from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { removeDuplicates } from '@/utils/collections';

import { listRecords } from '../database/recordQueries';
import { createRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { saveEntry } from './historyEntries';

const RECENT_SET_COUNT = 100;

/** The latest installed set is active, and each earlier set was removed when the next went on. */
export const getStringHistory = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<StringHistory> => {
  const stringSets = await listRecords(reader, 'string_set', {
    where: 'instrument_id = ?',
    parameters: [instrumentId],
    orderBy: 'installed_date DESC, created_at DESC, id DESC',
  });
  return {
    activeSet: stringSets[0] ?? null,
    removedSets: stringSets.flatMap((stringSet, index) => {
      const nextSet = stringSets[index - 1];
      return nextSet
        ? { ...stringSet, removedDate: nextSet.installedDate }
        : [];
    }),
  };
};

/** Returns the brands and gauges installed on instruments of the same type, most recent first. */
export const listStringSuggestions = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<StringSuggestions> => {
  const recentSets = await listRecords(reader, 'string_set', {
    where: `rowid IN (
      SELECT string_set.rowid FROM instrument
      JOIN string_set ON string_set.instrument_id = instrument.id
      WHERE type_id = (SELECT type_id FROM instrument WHERE id = ?)
      ORDER BY installed_date DESC
      LIMIT ${RECENT_SET_COUNT})`,
    parameters: [instrumentId],
    orderBy: 'installed_date DESC',
  });
  const listValues = (field: 'brand' | 'gauge') =>
    removeDuplicates(recentSets.map(set => set[field]).filter(Boolean));
  return { brands: listValues('brand'), gauges: listValues('gauge') };
};

/** Also creates the set's custom tuning, if it is new. Returns the id of the set. */
export const saveStringSet = async (
  transaction: Transaction,
  { instrumentId, initial, fields }: StringSetEdit,
): Promise<string> => {
  const { tuning, ...setFields } = fields;
  const tuningId =
    typeof tuning === 'string'
      ? tuning
      : await createRecord(transaction, 'tuning', tuning);
  return saveEntry(transaction, 'string_set', {
    instrumentId,
    initial,
    fields: { ...setFields, tuningId },
  });
};
