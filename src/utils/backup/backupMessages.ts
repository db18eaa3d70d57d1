import { BackupError, type OutcomeSummary } from '@/types/backup';
import type { Entity } from '@/types/records';

import type { Formatters } from '../formatters';

const ENTITY_NOUNS: [Entity, string][] = [
  ['instrument', 'item'],
  ['photo', 'photo'],
  ['wishlist', 'wishlist'],
  ['wishlist_item', 'wishlist item'],
  ['show', 'show'],
  ['song_preset', 'song'],
];

const describeRejection = ({ code, subject }: BackupError): string =>
  ({
    corrupt_archive:
      'This file isn’t a zip, or it was cut short while being copied. Get the backup again from where you saved it.',
    encrypted:
      'This zip has a password. Unzip it, zip it again without one, then import that file.',
    unsafe_path:
      'This zip has a file path that leads outside the backup, so it isn’t safe to open.',
    missing_data: 'This zip has no data.json, so it isn’t a Tonecase backup.',
    multiple_backups:
      'This zip has more than one data.json. Zip each backup on its own, then import them one at a time.',
    too_many_entries:
      'This zip has more than 250,000 files, which is the limit for a backup.',
    data_too_large:
      'This backup’s data.json is larger than the limit of 128 MB.',
    archive_too_large:
      'This zip is too large once unzipped. The limit is 32 GB, or about 20 times the size of the zip.',
    invalid_data:
      'The data.json in this zip is damaged, or wasn’t made by Tonecase.',
    newer_schema:
      'This backup is from a newer Tonecase. Update the app, then try again.',
    invalid_record: `${subject} in data.json has a missing or invalid value. Export the backup again.`,
    duplicate_record: `${subject} in data.json has the same id as an earlier one. Export the backup again.`,
    damaged_photo: `The photo whose name starts with ${subject} is damaged or was edited. Export the backup again, or remove that photo from the zip.`,
  })[code];

export const describeImportError = (error: unknown): string =>
  error instanceof BackupError
    ? describeRejection(error)
    : 'The file couldn’t be read or saved. Check your free storage, then try again.';

export const describeExportError = (error: unknown): string =>
  error instanceof BackupError
    ? describeRejection(error)
    : 'Check your free storage, then try again.';

/** Such as `2 items, 5 photos, 9 other details`. */
export const describeOutcome = (
  { recordCount, countsByEntity }: OutcomeSummary,
  { formatCount }: Formatters,
): string => {
  const groups = ENTITY_NOUNS.map(([entity, noun]) => ({
    noun,
    count: countsByEntity[entity] ?? 0,
  }));
  const namedCount = groups.reduce((sum, { count }) => sum + count, 0);
  const remainder = {
    noun: namedCount > 0 ? 'other detail' : 'detail',
    count: recordCount - namedCount,
  };
  const parts = [...groups, remainder]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  return parts.length > 0 ? parts.join(', ') : 'Nothing';
};

/** Adds the first few names to `describeOutcome`. */
export const describeOutcomeWithNames = (
  summary: OutcomeSummary,
  formatters: Formatters,
): string => {
  const counts = describeOutcome(summary, formatters);
  const names = summary.names.join(', ');
  if (names === '') {
    return counts;
  }
  return summary.names.length === summary.recordCount
    ? `${counts}: ${names}`
    : `${counts}, including ${names}`;
};
