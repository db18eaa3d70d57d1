import type { RecordVersion } from '@/types/records';

/** Orders by `(updatedAt, changeId)`, bytewise, exactly as the server does. */
export const isNewerVersion = (
  candidate: RecordVersion,
  current: RecordVersion,
): boolean =>
  candidate.updatedAt === current.updatedAt
    ? candidate.changeId > current.changeId
    : candidate.updatedAt > current.updatedAt;
