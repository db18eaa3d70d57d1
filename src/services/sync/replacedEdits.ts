import {
  isKnownEnvelope,
  type Entity,
  type RecordEnvelope,
} from '@/types/records';
import type { SqlReader } from '@/types/sql';
import type { EditOrigin, ReplacedEdit } from '@/types/sync';
import { isSameJson } from '@/utils/changes';
import { formatRecordKey } from '@/utils/recordKeys';
import { isNewerVersion } from '@/utils/recordVersions';

import {
  ENVELOPE_COLUMNS,
  getEnvelopes,
  getEnvelopesByKey,
  parseEnvelopeRow,
  serializeEnvelope,
} from '../database/envelopes';
import { findRecordNames } from '../database/recordNames';
import { rewriteEnvelope } from '../database/recordWrites';
import { replaceRows } from '../database/sql';
import type { Transaction } from '../database/transaction';
import type { EntityRow } from '../database/unknownRecords';

/** A losing version of these holds nothing that the user typed. */
const EXEMPT_ENTITIES: Entity[] = ['value_snapshot', 'sort_order'];

type LosingVersion = { envelope: RecordEnvelope; origin: EditOrigin };

export const storeReplacedEdits = async (
  transaction: Transaction,
  versions: LosingVersion[],
): Promise<void> => {
  await replaceRows(
    transaction,
    'replaced_edit',
    ['entity', 'origin', ...ENVELOPE_COLUMNS],
    versions.map(({ envelope, origin }) => [
      envelope.entity,
      origin,
      ...serializeEnvelope(envelope),
    ]),
  );
  transaction.changedTables.add('replaced_edit');
};

/** Keeps the earlier of each pulled version and the queued edit that it conflicts with. */
export const keepLosingVersions = async (
  transaction: Transaction,
  entity: Entity,
  pulledEnvelopes: RecordEnvelope[],
): Promise<void> => {
  if (pulledEnvelopes.length === 0 || EXEMPT_ENTITIES.includes(entity)) {
    return;
  }
  const ids = pulledEnvelopes.map(envelope => envelope.id);
  const storedEnvelopes = await getEnvelopes(transaction, entity, ids);

  const losingVersions = pulledEnvelopes.flatMap<LosingVersion>(pulled => {
    const stored = storedEnvelopes.get(pulled.id);
    if (stored === undefined || isSameJson(stored.data, pulled.data)) {
      return [];
    }
    return isNewerVersion(pulled, stored)
      ? { envelope: stored, origin: 'thisDevice' }
      : { envelope: pulled, origin: 'otherDevice' };
  });
  await storeReplacedEdits(transaction, losingVersions);
};

/** Returns the newest first. */
export const listReplacedEdits = async (
  reader: SqlReader,
): Promise<ReplacedEdit[]> => {
  const rows = await reader.query<EntityRow & { origin: EditOrigin }>(
    'SELECT * FROM replaced_edit ORDER BY updated_at DESC',
  );
  const currentEnvelopes = await getEnvelopesByKey(reader, rows);
  const edits = rows.flatMap(row => {
    const currentEnvelope = currentEnvelopes.get(formatRecordKey(row));
    if (currentEnvelope === undefined) {
      return [];
    }
    const envelope = parseEnvelopeRow(currentEnvelope.entity, row);
    const isRestorable = isKnownEnvelope(envelope);
    return { envelope, currentEnvelope, origin: row.origin, isRestorable };
  });

  const names = await findRecordNames(
    reader,
    edits.flatMap(edit => [edit.envelope, edit.currentEnvelope]),
  );
  return edits.map(edit => ({
    ...edit,
    name: names.get(formatRecordKey(edit.envelope)) ?? null,
  }));
};

export const dismissReplacedEdit = async (
  transaction: Transaction,
  { envelope }: ReplacedEdit,
): Promise<void> => {
  await transaction.execute(
    'DELETE FROM replaced_edit WHERE entity = ? AND id = ? AND change_id = ?',
    [envelope.entity, envelope.id, envelope.changeId],
  );
  transaction.changedTables.add('replaced_edit');
};

/** Writes the replaced version as a new edit, which syncs like any other. */
export const restoreReplacedEdit = async (
  transaction: Transaction,
  edit: ReplacedEdit,
): Promise<void> => {
  await rewriteEnvelope(transaction, edit.envelope);
  await dismissReplacedEdit(transaction, edit);
};

/** Keeps a change that was made after the restore. */
export const undoRestore = async (
  transaction: Transaction,
  edit: ReplacedEdit,
): Promise<void> => {
  const { entity, id, data } = edit.envelope;
  const stored = (await getEnvelopes(transaction, entity, [id])).get(id);
  if (isSameJson(stored?.data, data)) {
    await rewriteEnvelope(transaction, edit.currentEnvelope);
  }
  await storeReplacedEdits(transaction, [edit]);
};
