import type { KnownEnvelope } from '@/types/records';
import { groupByKey } from '@/utils/collections';
import { isNewerVersion } from '@/utils/recordVersions';

import { getEnvelopes, putEnvelopes } from './envelopes';
import { enqueueEnvelopes } from './syncQueue';
import type { Transaction } from './transaction';

/**
 * Stores each envelope that is newer than the stored version, keeping its stamp.
 * `envelopes` holds at most one version of a record.
 */
export const mergeRecords = async (
  transaction: Transaction,
  envelopes: KnownEnvelope[],
  { enqueue }: { enqueue: boolean },
): Promise<void> => {
  const groups = groupByKey(envelopes, envelope => envelope.entity);
  for (const [entity, incomingEnvelopes] of groups) {
    const currentEnvelopes = await getEnvelopes(
      transaction,
      entity,
      incomingEnvelopes.map(envelope => envelope.id),
    );
    const newerEnvelopes = incomingEnvelopes.filter(incoming => {
      const current = currentEnvelopes.get(incoming.id);
      return current === undefined || isNewerVersion(incoming, current);
    });

    await putEnvelopes(transaction, entity, newerEnvelopes);
    if (enqueue) {
      await enqueueEnvelopes(transaction, entity, newerEnvelopes);
    }
  }
};
