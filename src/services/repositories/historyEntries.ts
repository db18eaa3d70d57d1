import { RecordNotFoundError } from '@/types/errors';
import type { EntryEntity, RecordEntryEdit } from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { pickChangedFields } from '@/utils/changes';
import { createId } from '@/utils/ids';

import { getRecord } from '../database/recordQueries';
import { updateRecord, writeEdits } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

/** An entry of a deleted instrument would be saved but never displayed. */
export const assertInstrumentExists = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<void> => {
  if ((await getRecord(reader, 'instrument', instrumentId)) === null) {
    throw new RecordNotFoundError('instrument', instrumentId);
  }
};

/** Creates the entry, or writes the fields that differ from `initial`. Returns its id. */
export const saveEntry = async <E extends EntryEntity>(
  transaction: Transaction,
  entity: E,
  { instrumentId, initial, fields }: RecordEntryEdit<E>,
): Promise<string> => {
  await assertInstrumentExists(transaction, instrumentId);
  if (initial === null) {
    const id = createId();
    await writeEdits(transaction, entity, [
      { id, fields: { ...fields, instrumentId, createdAt: transaction.now } },
    ]);
    return id;
  }
  const changes = pickChangedFields<object>(initial, fields);
  await updateRecord<EntryEntity>(transaction, entity, initial.id, changes);
  return initial.id;
};
