import type { Entity, KnownEnvelope } from '@/types/records';
import { isSameJson, pickChangedFields } from '@/utils/changes';

import { getEnvelopes } from './envelopes';
import { writeEdits, type RecordEdit } from './recordWrites';
import type { EditBatch, Transaction } from './transaction';

/** A label outlives the edit that created it, because other records may use it by now. */
const LABEL_ENTITIES: Entity[] = ['brand', 'tag', 'location'];

/** Runs `write`. Pass the returned `editLog` to `revertEdits` to undo it. */
export const logEdits = async <Result>(
  transaction: Transaction,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result; editLog: EditBatch[] }> => {
  const editLog: EditBatch[] = [];
  const result = await write({ ...transaction, editLog });
  return { result, editLog: editLog.filter(batch => batch.edits.length > 0) };
};

/** Returns null when a newer change to `current` overlaps the logged edit. */
const invertEdit = (
  { replaced, written }: EditBatch['edits'][number],
  current: KnownEnvelope | undefined,
): RecordEdit | null => {
  const { entity, id } = written;
  if (current?.deleted !== written.deleted) {
    return null;
  }
  if (replaced === undefined || replaced.deleted) {
    if (LABEL_ENTITIES.includes(entity)) {
      return { id, fields: {} };
    }
    return isSameJson(current.data, written.data) ? { id, fields: null } : null;
  }
  // Fields that changed together, such as a sale's status and price, are reverted together or not at all.
  const fields = pickChangedFields(written.data, replaced.data);
  const hasNewerValue = Object.keys(fields).some(
    name => !isSameJson(current.data[name], written.data[name]),
  );
  return hasNewerValue ? null : { id, fields };
};

/** Never overwrites a newer change. Returns the number of edits that it skipped for that reason. */
export const revertEdits = async (
  transaction: Transaction,
  editLog: EditBatch[],
): Promise<number> => {
  let skippedCount = 0;
  for (const { entity, edits } of [...editLog].reverse()) {
    const ids = edits.map(edit => edit.written.id);
    const currentEnvelopes = await getEnvelopes(transaction, entity, ids);
    const inverseEdits = edits.flatMap(
      edit => invertEdit(edit, currentEnvelopes.get(edit.written.id)) ?? [],
    );
    await writeEdits(transaction, entity, inverseEdits);
    skippedCount += edits.length - inverseEdits.length;
  }
  return skippedCount;
};
