import type { Entity, KnownEnvelope, RecordVersion } from '@/types/records';

import { replaceRows } from './sql';
import type { Transaction } from './transaction';

const enqueueMediaKeys = async (
  transaction: Transaction,
  table: 'media_upload' | 'media_download',
  mediaKeys: string[],
): Promise<void> => {
  if (mediaKeys.length === 0) {
    return;
  }
  await replaceRows(
    transaction,
    table,
    ['media_key'],
    mediaKeys.map(mediaKey => [mediaKey]),
  );
  transaction.changedTables.add(table);
};

/** Marks files as pending, including uploaded ones: the server may have deleted them since. */
export const enqueueUploads = (
  transaction: Transaction,
  mediaKeys: string[],
): Promise<void> => enqueueMediaKeys(transaction, 'media_upload', mediaKeys);

export const enqueueDownloads = (
  transaction: Transaction,
  mediaKeys: string[],
): Promise<void> => enqueueMediaKeys(transaction, 'media_download', mediaKeys);

/**
 * Queues the records for the next push, and their files for upload.
 * An edit passes `listAncestors`, the versions that it knowingly replaces, and only an edit
 * can conflict with a pulled version. An import omits it.
 */
export const enqueueEnvelopes = async (
  transaction: Transaction,
  entity: Entity,
  envelopes: KnownEnvelope[],
  listAncestors?: (id: string) => (RecordVersion | undefined)[],
): Promise<void> => {
  if (envelopes.length === 0) {
    return;
  }
  const entries = envelopes.map(({ id }) => ({
    id,
    ancestors: listAncestors?.(id)
      .map(version => version?.changeId)
      .join(' '),
  }));
  // `WHERE TRUE` keeps SQLite from parsing `ON CONFLICT` as a join constraint.
  await transaction.execute(
    `INSERT INTO sync_queue (entity, id, ancestor_change_ids)
     SELECT ?, value ->> 'id', value ->> 'ancestors' FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET
       state = 'pending',
       error_code = NULL,
       ancestor_change_ids =
         coalesce(ancestor_change_ids || ' ', '') || excluded.ancestor_change_ids`,
    [entity, JSON.stringify(entries)],
  );
  await enqueueUploads(
    transaction,
    envelopes.flatMap(envelope => envelope.mediaKeys),
  );
  transaction.changedTables.add('sync_queue');
  transaction.queuedEntities.add(entity);
};
