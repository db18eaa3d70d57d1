import type { RecordOutcome } from '@/types/backup';
import type { KnownEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { formatRecordKey } from '@/utils/recordKeys';
import { isNewerVersion } from '@/utils/recordVersions';

import { getEnvelopesByKey } from '../database/envelopes';

export type RecordComparison = {
  incoming: KnownEnvelope;
  stored: KnownEnvelope | undefined;
  /** Null for a tombstone that deletes nothing. */
  outcome: RecordOutcome | null;
};

const getOutcome = (
  incoming: KnownEnvelope,
  stored: KnownEnvelope | undefined,
): RecordOutcome | null => {
  const isNewer = stored === undefined || isNewerVersion(incoming, stored);
  const isStoredLive = stored !== undefined && !stored.deleted;
  if (incoming.deleted) {
    return isNewer && isStoredLive ? 'deleted' : null;
  }
  if (isNewer) {
    return isStoredLive ? 'updated' : 'new';
  }
  return isStoredLive ? 'unchanged' : 'deletedSince';
};

export const compareRecords = async (
  reader: SqlReader,
  envelopes: KnownEnvelope[],
): Promise<RecordComparison[]> => {
  const storedByKey = await getEnvelopesByKey(reader, envelopes);
  return envelopes.map(incoming => {
    const stored = storedByKey.get(formatRecordKey(incoming));
    return { incoming, stored, outcome: getOutcome(incoming, stored) };
  });
};
