import type {
  AccountState,
  SyncEngineState,
  SyncFailure,
  SyncProgress,
  SyncSummary,
} from '@/types/sync';

import type { Formatters } from '../formatters';
import { joinWithDots } from '../text';

import { formatElapsedTime } from './elapsedTime';

export type SyncStatusKind =
  'inactive' | 'signedOut' | 'offline' | 'attention' | 'active' | 'upToDate';

export type SyncStatusDescription = {
  kind: SyncStatusKind;
  title: string;
  detail: string;
  /** From 0 to 1. Set while the amount of work is known. */
  fraction?: number;
};

type SyncStatusInput = {
  account: AccountState;
  engine: SyncEngineState;
  summary: SyncSummary;
  now: number;
};

const SIGNED_OUT_DESCRIPTIONS = {
  unavailable: {
    kind: 'inactive',
    title: 'Sync isn’t set up',
    detail: 'Your collection stays on this device',
  },
  loading: { kind: 'active', title: 'Sync', detail: 'Checking…' },
  signedOut: {
    kind: 'signedOut',
    title: 'Sign in to sync',
    detail: 'Keep your gear on all your devices',
  },
  expired: {
    kind: 'attention',
    title: 'Signed out',
    detail: 'Sign in again to keep syncing',
  },
} satisfies Record<string, SyncStatusDescription>;

const describeFailure = (
  { reason }: SyncFailure,
  offlineDetail: string,
): SyncStatusDescription => {
  switch (reason) {
    case 'offline':
      return { kind: 'offline', title: 'Offline', detail: offlineDetail };
    case 'server':
      return {
        kind: 'attention',
        title: 'Couldn’t sync',
        detail: 'The server has a problem. Tonecase will keep trying.',
      };
    case 'device':
      return {
        kind: 'attention',
        title: 'Couldn’t sync',
        detail: 'Check that this device has free storage',
      };
    case 'currency':
      return {
        kind: 'attention',
        title: 'Sync is paused',
        detail: 'Choose a currency to continue',
      };
  }
};

const describeProgress = (
  { completedCount, totalCount }: SyncProgress,
  { formatCount }: Formatters,
): SyncStatusDescription => {
  const syncing = { kind: 'active', title: 'Syncing…' } as const;
  if (totalCount !== null) {
    const fraction = Math.min(completedCount / totalCount, 1);
    return { ...syncing, detail: 'Sending your changes', fraction };
  }
  const detail =
    completedCount === 0
      ? 'Checking for changes'
      : `${formatCount(completedCount, 'change')} received`;
  return { ...syncing, detail };
};

/** Returns null when no photo is left to transfer. */
const describePhotoTransfers = (
  summary: SyncSummary,
  detail: string,
  { formatCount }: Formatters,
): SyncStatusDescription | null => {
  if (summary.pendingUploadCount > 0) {
    const title = `Uploading ${formatCount(summary.pendingUploadCount, 'photo')}`;
    return { kind: 'active', title, detail };
  }
  if (summary.pendingDownloadCount > 0) {
    const title = `${formatCount(summary.pendingDownloadCount, 'photo')} on the way`;
    return { kind: 'active', title, detail };
  }
  if (summary.failedDownloadCount > 0) {
    return {
      kind: 'attention',
      title: `Couldn’t download ${formatCount(summary.failedDownloadCount, 'photo')}`,
      detail: 'Tonecase will keep trying',
    };
  }
  if (summary.missingPhotoCount > 0) {
    return {
      kind: 'attention',
      title: `${formatCount(summary.missingPhotoCount, 'photo')} not uploaded yet`,
      detail: `Open Tonecase on a device that has ${summary.missingPhotoCount === 1 ? 'it' : 'them'}`,
    };
  }
  return null;
};

/** Describes the most urgent of the conditions that hold. */
export const describeSyncStatus = (
  { account, engine, summary, now }: SyncStatusInput,
  formatters: Formatters,
): SyncStatusDescription => {
  if (account.status !== 'signedIn') {
    return SIGNED_OUT_DESCRIPTIONS[account.status];
  }
  const { formatCount } = formatters;
  const { pendingRecordCount, failedItemCount, lastSyncAt } = summary;
  const elapsedTime =
    lastSyncAt !== null && formatElapsedTime(lastSyncAt, now, formatters);
  const waitingText =
    pendingRecordCount > 0 &&
    `${formatCount(pendingRecordCount, 'change')} waiting`;
  const detail = joinWithDots([account.email, elapsedTime]);

  if (engine.failure !== null) {
    const lastSyncText = elapsedTime
      ? `Synced ${elapsedTime}`
      : 'Not synced yet';
    return describeFailure(
      engine.failure,
      joinWithDots([waitingText, lastSyncText]),
    );
  }
  // A check that finds nothing is frequent and brief, so it leaves the status as it is.
  if (engine.progress && (engine.progress.completedCount > 0 || !elapsedTime)) {
    return describeProgress(engine.progress, formatters);
  }
  if (failedItemCount > 0) {
    const title = `${formatCount(failedItemCount, 'item')} not synced`;
    return { kind: 'attention', title, detail };
  }
  if (waitingText) {
    return { kind: 'active', title: waitingText, detail };
  }
  return (
    describePhotoTransfers(summary, detail, formatters) ?? {
      kind: 'upToDate',
      title: 'Up to date',
      detail,
    }
  );
};
