import type {
  StringHistory,
  StringSetEdit,
  StringSuggestions,
} from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { pickChangedFields } from '@/utils/changes';

import { listRecords } from '../database/recordQueries';
import { createRecord, updateRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

const MAX_SUGGESTION_COUNT = 30;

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

const listRecentValues = async (
  reader: SqlReader,
  instrumentId: string,
  field: 'brand' | 'gauge',
): Promise<string[]> => {
  const rows = await reader.query<{ text: string }>(
    `SELECT string_set.data ->> '$.${field}' AS text
     FROM string_set
     JOIN instrument ON instrument.id = string_set.instrument_id
     WHERE instrument.type_id = (SELECT type_id FROM instrument WHERE id = ?)
       AND text <> ''
     GROUP BY text
     ORDER BY max(installed_date) DESC, text
     LIMIT ${MAX_SUGGESTION_COUNT}`,
    [instrumentId],
  );
  return rows.map(row => row.text);
};

/** Returns the brands and gauges installed on instruments of the same type, most recent first. */
export const listStringSuggestions = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<StringSuggestions> => ({
  brands: await listRecentValues(reader, instrumentId, 'brand'),
  gauges: await listRecentValues(reader, instrumentId, 'gauge'),
});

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
  const data = { ...setFields, tuningId };

  if (initial === null) {
    return createRecord(transaction, 'string_set', {
      ...data,
      instrumentId,
      createdAt: transaction.now,
    });
  }
  await updateRecord(
    transaction,
    'string_set',
    initial.id,
    pickChangedFields(initial, data),
  );
  return initial.id;
};
