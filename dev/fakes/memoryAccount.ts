import {
  ApiError,
  type PullPage,
  type PushBatch,
  type RejectedRecord,
} from '@/types/backend';
import { recordEnvelopeSchema, type RecordEnvelope } from '@/types/records';
import { createId } from '@/utils/ids';
import { formatRecordKey } from '@/utils/recordKeys';
import { isNewerVersion } from '@/utils/recordVersions';

const MAX_PUSH_RECORD_COUNT = 500;
const MAX_PUSH_BYTES = 2 * 1024 * 1024;
const MAX_RECORD_BYTES = 256 * 1024;

/** What the in-memory server stores for one account. */
export type MemoryAccount = {
  id: string;
  /** In sequence order, by `formatRecordKey`. */
  records: Map<string, { sequence: number; envelope: RecordEnvelope }>;
  lastSequence: number;
  /** One per push. A cursor names the latest, so a restore invalidates it. */
  nonces: string[];
  media: Map<string, Uint8Array>;
};

export const createMemoryAccount = (): MemoryAccount => ({
  id: createId(),
  records: new Map(),
  lastSequence: 0,
  nonces: ['0'],
  media: new Map(),
});

export const copyAccount = (account: MemoryAccount): MemoryAccount => ({
  ...account,
  records: new Map(account.records),
  nonces: [...account.nonces],
  media: new Map(account.media),
});

const countJsonBytes = (value: unknown): number =>
  new TextEncoder().encode(JSON.stringify(value)).length;

const copyThroughJson = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));

const findRejectionCode = (record: RecordEnvelope): string | null => {
  if (!recordEnvelopeSchema.safeParse(record).success) {
    return 'invalid_record';
  }
  return countJsonBytes(record.data) > MAX_RECORD_BYTES
    ? 'record_too_large'
    : null;
};

const resolveCursor = (account: MemoryAccount, cursor: string): number => {
  const [sequence, nonce = ''] = cursor.split('.');
  if (!account.nonces.includes(nonce)) {
    throw new ApiError(410, 'unknown_cursor');
  }
  return Number(sequence);
};

const storeIfNewer = (
  account: MemoryAccount,
  envelope: RecordEnvelope,
  pulledSequence: number,
) => {
  const key = formatRecordKey(envelope);
  const stored = account.records.get(key);
  if (
    stored === undefined ||
    (stored.sequence <= pulledSequence &&
      isNewerVersion(envelope, stored.envelope))
  ) {
    account.lastSequence += 1;
    account.records.delete(key);
    account.records.set(key, { sequence: account.lastSequence, envelope });
  }
};

export const applyPush = (
  account: MemoryAccount,
  { records, since }: PushBatch,
  onChange: () => void,
): RejectedRecord[] => {
  if (
    records.length > MAX_PUSH_RECORD_COUNT ||
    countJsonBytes(records) > MAX_PUSH_BYTES
  ) {
    throw new ApiError(413, 'payload_too_large');
  }
  const previousSequence = account.lastSequence;
  const pulledSequence =
    since === null ? previousSequence : resolveCursor(account, since);
  const rejections: RejectedRecord[] = [];
  for (const record of copyThroughJson(records)) {
    const code = findRejectionCode(record);
    if (code === null) {
      storeIfNewer(account, record, pulledSequence);
    } else {
      rejections.push({ entity: record.entity, id: record.id, code });
    }
  }
  if (account.lastSequence > previousSequence) {
    account.nonces.push(createId());
    onChange();
  }
  return rejections;
};

export const readPage = (
  account: MemoryAccount,
  cursor: string | null,
  pageSize: number,
): Omit<PullPage, 'serverTime'> => {
  const sequence = cursor === null ? 0 : resolveCursor(account, cursor);
  const unread = [...account.records.values()].filter(
    record => record.sequence > sequence,
  );
  const page = unread.slice(0, pageSize);
  return {
    records: copyThroughJson(page.map(record => record.envelope)),
    cursor: `${page.at(-1)?.sequence ?? sequence}.${account.nonces.at(-1)}`,
    hasMore: unread.length > page.length,
  };
};
