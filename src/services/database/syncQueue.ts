import type { Entity, KnownEnvelope } from '@/types/records';

import { replaceRows } from './sql';
import type { Transaction } from './transaction';

/** Marks files as pending, including uploaded ones: the server may have deleted them since. */
export const enqueueUploads = async (
  transaction: Transaction,
  mediaKeys: string[],
): Promise<void> => {
  if (mediaKeys.length === 0) {
    return;
  }
  await replaceRows(
    transaction,
    'media_upload',
    ['media_key'],
    mediaKeys.map(mediaKey => [mediaKey]),
  );
  transaction.changedTables.add('media_upload');
};

/** Queues the records for the next push, and their files for upload. */
export const enqueueEnvelopes = async (
  transaction: Transaction,
  entity: Entity,
  envelopes: KnownEnvelope[],
): Promise<void> => {
  if (envelopes.length === 0) {
    return;
  }
  await replaceRows(
    transaction,
    'sync_queue',
    ['entity', 'id'],
    envelopes.map(({ id }) => [entity, id]),
  );
  await enqueueUploads(
    transaction,
    envelopes.flatMap(envelope => envelope.mediaKeys),
  );
  transaction.changedTables.add('sync_queue');
  transaction.queuedEntities.add(entity);
};
