import type { KnownEnvelope, RecordEnvelope } from './records';

export type BackupErrorCode =
  | 'corrupt_archive'
  | 'encrypted'
  | 'unsafe_path'
  | 'missing_data'
  | 'multiple_backups'
  | 'too_many_entries'
  | 'data_too_large'
  | 'archive_too_large'
  | 'invalid_data'
  | 'newer_schema'
  | 'invalid_record'
  | 'duplicate_record'
  | 'damaged_photo';

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The record or file at fault. It is displayed. */
  readonly subject: string;

  constructor(code: BackupErrorCode, subject = '') {
    super(`The backup was rejected with code ${code} and subject "${subject}"`);
    this.code = code;
    this.subject = subject;
  }
}

/** The validated content of data.json. */
export type BackupData = {
  exportedAt: number;
  currencyCode: string;
  records: KnownEnvelope[];
  unknownRecords: RecordEnvelope[];
};

/** A validated backup, extracted into `directory`. */
export type ExtractedBackup = BackupData & {
  directory: string;
  /** By media key. */
  photoPaths: Map<string, string>;
};

/** `deletedSince` was deleted on this device after the backup; `deleted` is deleted by the import. */
export type RecordOutcome =
  'new' | 'updated' | 'unchanged' | 'deletedSince' | 'deleted';

export type OutcomeSummary = {
  recordCount: number;
  countsByEntity: Partial<Record<KnownEnvelope['entity'], number>>;
  /** The names of the first few records. */
  names: string[];
};

export type CurrencyComparison = {
  deviceCode: string;
  backupCode: string;
  /** Null when both sides hold amounts in different currencies, so the user must choose. */
  resultCode: string | null;
};

export type BackupPreview = {
  outcomes: Record<RecordOutcome, OutcomeSummary>;
  /** Photos that the device lists without a file, and that the backup supplies. */
  recoveredPhotoCount: number;
  /** Photos whose file is neither in the backup nor on the device. */
  missingPhotoCount: number;
  hasChanges: boolean;
  currency: CurrencyComparison;
};

export type OpenedBackup = ExtractedBackup & {
  fileName: string;
  preview: BackupPreview;
};

export type BackupChoices = { restoresDeleted: boolean; currencyCode: string };

export type ExportSummary = {
  itemCount: number;
  photoCount: number;
  /** Photos that have not been downloaded. */
  missingPhotoCount: number;
};
