import type { BackupChoices, ExtractedBackup } from '@/types/backup';
import type { FileStorage } from '@/types/files';
import type { KnownEnvelope } from '@/types/records';

import type { AppServices } from '../appServices';
import {
  forEachChunk,
  forEachFile,
  scaleProgress,
  type Progress,
} from '../chunkedWork';
import { rewriteEnvelope } from '../database/recordWrites';
import { queryIds } from '../database/sql';
import { enqueueUploads } from '../database/syncQueue';
import type { Transaction } from '../database/transaction';
import { storePhotoFile } from '../files/photoFiles';
import { loadStoredPhotoCheck } from '../files/storedPhotos';
import {
  deleteUnusedPhotoFiles,
  LISTED_MEDIA_KEYS_QUERY,
} from '../files/unusedPhotoFiles';
import {
  getEffectiveCurrencyCode,
  saveCurrencyCode,
} from '../repositories/currency';

import { compareRecords } from './compareRecords';
import { loadHiddenRecordCheck } from './hiddenRecords';
import { mergeKnownRecords, mergeUnknownRecords } from './mergeVersions';

/** A new write outranks the tombstone, here and on every synced device. */
const restoreDeletedRecords = async (
  transaction: Transaction,
  envelopes: KnownEnvelope[],
): Promise<void> => {
  const comparisons = await compareRecords(transaction, envelopes);
  for (const { incoming, outcome } of comparisons) {
    if (outcome === 'deletedSince') {
      await rewriteEnvelope(transaction, incoming);
    }
  }
};

/** Stores the files that the merged records list and the device lacks. */
const storePhotos = async (
  transaction: Transaction,
  fileStorage: FileStorage,
  photoPaths: ExtractedBackup['photoPaths'],
  progress: Progress,
): Promise<void> => {
  const listedKeys = new Set(
    await queryIds(transaction, LISTED_MEDIA_KEYS_QUERY),
  );
  const isStored = await loadStoredPhotoCheck(fileStorage);
  const photos = [...photoPaths].filter(
    ([mediaKey]) => listedKeys.has(mediaKey) && !isStored(mediaKey),
  );
  await enqueueUploads(
    transaction,
    photos.map(([mediaKey]) => mediaKey),
  );
  await forEachFile(
    photos,
    ([mediaKey, path]) => storePhotoFile(fileStorage, path, mediaKey),
    progress,
  );
};

/** Merges `backup` in one transaction. A failure or an abort leaves records and photos as they were. */
export const mergeBackup = async (
  { recordStore, fileStorage, locale }: AppServices,
  backup: ExtractedBackup,
  { restoresDeleted, currencyCode }: BackupChoices,
  progress: Progress,
): Promise<void> => {
  const writeBackup = async (transaction: Transaction) => {
    const isHidden = await loadHiddenRecordCheck(transaction, backup.records);
    const mergeChunk = async (envelopes: KnownEnvelope[]) => {
      await mergeKnownRecords(transaction, envelopes);
      if (restoresDeleted) {
        await restoreDeletedRecords(
          transaction,
          envelopes.filter(envelope => !isHidden(envelope)),
        );
      }
    };
    await forEachChunk(
      backup.records,
      mergeChunk,
      scaleProgress(progress, 0, 0.6),
    );
    await mergeUnknownRecords(transaction, backup.unknownRecords);

    if (
      (await getEffectiveCurrencyCode(transaction, locale)) !== currencyCode
    ) {
      await saveCurrencyCode(transaction, currencyCode);
    }
    await storePhotos(
      transaction,
      fileStorage,
      backup.photoPaths,
      scaleProgress(progress, 0.6, 1),
    );
  };

  try {
    await recordStore.write(writeBackup);
  } catch (error) {
    await deleteUnusedPhotoFiles(recordStore, fileStorage);
    throw error;
  }
};
