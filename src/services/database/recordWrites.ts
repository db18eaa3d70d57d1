import { RecordNotFoundError } from '@/types/errors';
import type {
  Entity,
  KnownEnvelope,
  LiveRecord,
  RecordData,
  RecordVersion,
} from '@/types/records';
import { isSameJson } from '@/utils/changes';
import { createId } from '@/utils/ids';

import { getEnvelopes, putEnvelopes } from './envelopes';
import { getRecord, listRecordsById } from './recordQueries';
import { enqueueEnvelopes } from './syncQueue';
import type { Transaction } from './transaction';

/** Null `fields` delete the record. */
export type RecordEdit = { id: string; fields: KnownEnvelope['data'] | null };

type RecordContent = Pick<KnownEnvelope, 'deleted' | 'data' | 'mediaKeys'>;

/** Fields and media keys that `fields` does not mention stay, such as those of a newer app. */
const applyFields = (
  current: RecordContent | undefined,
  fields: RecordEdit['fields'],
): RecordContent => {
  if (fields === null) {
    return { deleted: true, data: {}, mediaKeys: [] };
  }
  return {
    deleted: false,
    data: { ...current?.data, ...fields },
    mediaKeys:
      typeof fields.mediaKey === 'string'
        ? [fields.mediaKey]
        : (current?.mediaKeys ?? []),
  };
};

/** A write must outrank the version that it replaces, even when the clock is behind. */
const calculateUpdatedAt = (now: number, replaced?: RecordVersion): number =>
  Math.max(now, (replaced?.updatedAt ?? 0) + 1);

/** Stamps and queues the edits that change something. */
export const writeEdits = async (
  transaction: Transaction,
  entity: Entity,
  edits: RecordEdit[],
): Promise<void> => {
  const currentEnvelopes = await getEnvelopes(
    transaction,
    entity,
    edits.map(edit => edit.id),
  );
  const changeId = createId();

  const envelopes = edits.flatMap(({ id, fields }) => {
    const current = currentEnvelopes.get(id);
    const content = applyFields(current, fields);
    if (isSameJson(content.data, current?.data ?? {})) {
      return [];
    }
    const updatedAt = calculateUpdatedAt(transaction.now, current);
    return { entity, id, updatedAt, changeId, ...content };
  });

  await putEnvelopes(transaction, entity, envelopes);
  await enqueueEnvelopes(transaction, entity, envelopes, id => [
    currentEnvelopes.get(id),
  ]);
  transaction.editLog?.push({
    entity,
    edits: envelopes.map(written => ({
      replaced: currentEnvelopes.get(written.id),
      written,
    })),
  });
};

/** Saves the content of `source` as a new edit, which outranks `source` and the stored version. */
export const rewriteEnvelope = async (
  transaction: Transaction,
  source: KnownEnvelope,
): Promise<void> => {
  const { entity, id } = source;
  const current = (await getEnvelopes(transaction, entity, [id])).get(id);
  const updatedAt = Math.max(
    calculateUpdatedAt(transaction.now, source),
    calculateUpdatedAt(transaction.now, current),
  );
  const envelopes = [{ ...source, updatedAt, changeId: createId() }];

  await putEnvelopes(transaction, entity, envelopes);
  await enqueueEnvelopes(transaction, entity, envelopes, () => [
    source,
    current,
  ]);
};

/** Creates, replaces or undeletes each record. */
export const saveRecords = <E extends Entity>(
  transaction: Transaction,
  entity: E,
  records: LiveRecord<E>[],
): Promise<void> =>
  writeEdits(
    transaction,
    entity,
    records.map(({ id, ...fields }) => ({ id, fields })),
  );

export const saveRecord = <E extends Entity>(
  transaction: Transaction,
  entity: E,
  record: LiveRecord<E>,
): Promise<void> => saveRecords(transaction, entity, [record]);

/** Returns the id of the new record. */
export const createRecord = async <E extends Entity>(
  transaction: Transaction,
  entity: E,
  data: RecordData<E>,
): Promise<string> => {
  const id = createId();
  await writeEdits(transaction, entity, [{ id, fields: data }]);
  return id;
};

/** Throws `RecordNotFoundError` when the record is missing or deleted. */
export const updateRecord = async <E extends Entity>(
  transaction: Transaction,
  entity: E,
  id: string,
  changes: Partial<RecordData<E>>,
): Promise<void> => {
  if ((await getRecord(transaction, entity, id)) === null) {
    throw new RecordNotFoundError(entity, id);
  }
  await writeEdits(transaction, entity, [{ id, fields: changes }]);
};

/** Skips ids that are missing or deleted. */
export const updateRecords = async <E extends Entity>(
  transaction: Transaction,
  entity: E,
  ids: string[],
  getChanges: (current: LiveRecord<E>) => Partial<RecordData<E>>,
): Promise<void> => {
  const records = await listRecordsById(transaction, entity, ids);
  await writeEdits(
    transaction,
    entity,
    records.map(record => ({ id: record.id, fields: getChanges(record) })),
  );
};

export const deleteRecords = (
  transaction: Transaction,
  entity: Entity,
  ids: string[],
): Promise<void> =>
  writeEdits(
    transaction,
    entity,
    ids.map(id => ({ id, fields: null })),
  );
