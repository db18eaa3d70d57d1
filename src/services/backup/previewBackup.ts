import type {
  BackupPreview,
  ExtractedBackup,
  OutcomeSummary,
  RecordOutcome,
} from '@/types/backup';
import type { Entity, KnownEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';
import { groupByKey, removeDuplicates } from '@/utils/collections';

import type { AppServices } from '../appServices';
import { forEachChunk, type Progress } from '../chunkedWork';
import { findRecordNames } from '../database/recordNames';
import { loadStoredPhotoCheck } from '../files/storedPhotos';

import { compareCurrency } from './compareCurrency';
import { compareRecords, type RecordComparison } from './compareRecords';
import { loadHiddenRecordCheck } from './hiddenRecords';

const MAX_NAME_COUNT = 5;

/** The user did not create these, so they are merged without being counted. */
const DERIVED_ENTITIES: Entity[] = [
  'currency',
  'sort_order',
  'value_snapshot',
  'wishlist_deletion',
];

const summarizeRecords = async (
  reader: SqlReader,
  envelopes: KnownEnvelope[],
): Promise<OutcomeSummary> => {
  const groups = groupByKey(envelopes, envelope => envelope.entity);
  const names = await findRecordNames(
    reader,
    (groups.get('instrument') ?? envelopes).slice(0, MAX_NAME_COUNT),
  );
  return {
    recordCount: envelopes.length,
    countsByEntity: Object.fromEntries(
      [...groups].map(([entity, group]) => [entity, group.length]),
    ),
    names: removeDuplicates([...names.values()]),
  };
};

/** Describes what importing `backup` would change. It writes nothing. */
export const previewBackup = async (
  { recordStore, fileStorage, locale }: AppServices,
  backup: ExtractedBackup,
  progress: Progress,
): Promise<BackupPreview> => {
  const comparisons: RecordComparison[] = [];
  const compareChunk = async (chunk: KnownEnvelope[]) => {
    comparisons.push(...(await compareRecords(recordStore, chunk)));
  };
  await forEachChunk(backup.records, compareChunk, progress);

  const isHidden = await loadHiddenRecordCheck(recordStore, backup.records);
  const visibleRecords = comparisons.filter(
    ({ incoming }) =>
      !DERIVED_ENTITIES.includes(incoming.entity) && !isHidden(incoming),
  );
  const summarizeOutcome = (outcome: RecordOutcome) =>
    summarizeRecords(
      recordStore,
      visibleRecords
        .filter(comparison => comparison.outcome === outcome)
        // Only the stored version of a deleted record has a name.
        .map(({ incoming, stored }) =>
          incoming.deleted && stored ? stored : incoming,
        ),
    );

  const isStored = await loadStoredPhotoCheck(fileStorage);
  const absentPhotos = visibleRecords.flatMap(({ incoming, outcome }) =>
    incoming.mediaKeys
      .filter(mediaKey => !isStored(mediaKey))
      .map(mediaKey => ({
        outcome,
        isSupplied: backup.photoPaths.has(mediaKey),
      })),
  );
  const recoveredPhotoCount = absentPhotos.filter(
    ({ outcome, isSupplied }) => isSupplied && outcome === 'unchanged',
  ).length;

  return {
    outcomes: {
      new: await summarizeOutcome('new'),
      updated: await summarizeOutcome('updated'),
      unchanged: await summarizeOutcome('unchanged'),
      deletedSince: await summarizeOutcome('deletedSince'),
      deleted: await summarizeOutcome('deleted'),
    },
    recoveredPhotoCount,
    missingPhotoCount: absentPhotos.filter(photo => !photo.isSupplied).length,
    hasChanges:
      recoveredPhotoCount > 0 ||
      backup.unknownRecords.length > 0 ||
      comparisons.some(
        ({ outcome }) =>
          outcome === 'new' || outcome === 'updated' || outcome === 'deleted',
      ),
    currency: await compareCurrency(recordStore, backup, locale),
  };
};
