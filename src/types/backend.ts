import type { RecordEnvelope } from './records';

export type AuthTokens = {
  accountId: string;
  accessToken: string;
  refreshToken: string;
};

export type AuthApi = {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<AuthTokens>;
  refreshTokens: (refreshToken: string) => Promise<AuthTokens>;
  signOut: (refreshToken: string) => Promise<void>;
  deleteAccount: (accessToken: string) => Promise<void>;
};

export type RequestOptions = { accessToken: string; signal: AbortSignal };

export type RejectedRecord = { entity: string; id: string; code: string };

export type PushBatch = {
  records: RecordEnvelope[];
  /** The device's cursor. The server replaces no version that was written after it. */
  since: string | null;
};

export type PullPage = {
  records: RecordEnvelope[];
  cursor: string;
  hasMore: boolean;
  /** Epoch milliseconds. */
  serverTime: number;
};

type MediaTransfer = (
  mediaKey: string,
  path: string,
  options: RequestOptions,
) => Promise<void>;

export type SyncApi = {
  pushRecords: (
    batch: PushBatch,
    options: RequestOptions,
  ) => Promise<RejectedRecord[]>;
  pullRecords: (
    cursor: string | null,
    options: RequestOptions,
  ) => Promise<PullPage>;
  /** Returns the keys that the account's records list and that have no file. */
  listMissingMedia: (options: RequestOptions) => Promise<string[]>;
  hasMedia: (mediaKey: string, options: RequestOptions) => Promise<boolean>;
  uploadMedia: MediaTransfer;
  downloadMedia: MediaTransfer;
  /** Calls `onChange` on connection and after each change. Rejects when the connection ends. */
  watchChanges: (
    onChange: () => void,
    options: RequestOptions,
  ) => Promise<never>;
};

/** A failed request rejects with `ApiError`. */
export type Backend = { authApi: AuthApi; syncApi: SyncApi };

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  targetPath: string;
  timeoutMs: number;
  signal: AbortSignal;
};

/** Moves bytes between a file and the network. On a phone they never enter JavaScript. */
export type FileTransfer = {
  createJpegForm: (fieldName: string, path: string) => Promise<FormData>;
  /** Returns the HTTP status, and writes `targetPath` only on success. */
  downloadFile: (request: DownloadRequest) => Promise<number>;
};

export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly retryAfterSeconds: number | null;

  constructor(
    status: number | null,
    code: string,
    retryAfterSeconds: number | null = null,
  ) {
    super(`Request failed with status ${status} and code "${code}"`);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
