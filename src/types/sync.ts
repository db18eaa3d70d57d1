import type { AuthTokens } from './backend';
import type { KnownEnvelope } from './records';

export type AccountState = {
  /** `unavailable` is a build without a server; `expired`, a sign-out by the server. */
  status: 'unavailable' | 'loading' | 'signedOut' | 'expired' | 'signedIn';
  /** Null unless signed in. */
  email: string | null;
};

/** A verified code whose tokens are not stored yet. */
export type PendingSignIn = {
  email: string;
  tokens: AuthTokens;
  /** Set when the database belongs to a different account. */
  previousEmail: string | null;
};

export type SyncProgress = {
  completedCount: number;
  /** Null while the number of records is unknown. */
  totalCount: number | null;
};

export type CurrencyConflict = {
  deviceCode: string;
  accountCode: string;
  accountEnvelope: KnownEnvelope;
};

/** Why the last cycle did not finish. */
export type SyncFailure =
  | { reason: 'offline' | 'server' | 'device' }
  | { reason: 'currency'; conflict: CurrencyConflict };

export type SyncEngineState = {
  /** Null between cycles. */
  progress: SyncProgress | null;
  failure: SyncFailure | null;
};

export type SyncSummary = {
  pendingRecordCount: number;
  pendingUploadCount: number;
  pendingDownloadCount: number;
  failedDownloadCount: number;
  /** Photos whose file neither this device nor the server has. */
  missingPhotoCount: number;
  failedItemCount: number;
  replacedEditCount: number;
  /** Epoch milliseconds on the device's clock. */
  lastSyncAt: number | null;
};

export type FailedItem = {
  key: string;
  entity: string;
  /** The record's own name, or that of its instrument. */
  name: string | null;
  errorCode: string;
};

export type EditOrigin = 'thisDevice' | 'otherDevice';

/** The losing version of a conflict. */
export type ReplacedEdit = {
  envelope: KnownEnvelope;
  currentEnvelope: KnownEnvelope;
  name: string | null;
  origin: EditOrigin;
  /** False for a version that only a newer app can parse. */
  isRestorable: boolean;
};
