import { useSyncExternalStore } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { VISIBLE_PHOTO_TABLES } from '@/services/repositories/photos';
import { getSyncSummary } from '@/services/sync/syncSummary';
import { useServices } from '@/store/ServicesContext';
import type { SyncEngineState, SyncSummary } from '@/types/sync';
import {
  describeSyncStatus,
  type SyncStatusDescription,
} from '@/utils/account/syncStatus';

import { useAccount } from './useAccount';
import { useCurrentTime } from './useCurrentTime';

const ELAPSED_TIME_REFRESH_MS = 15_000;

const EMPTY_SUMMARY: SyncSummary = {
  pendingRecordCount: 0,
  pendingUploadCount: 0,
  pendingDownloadCount: 0,
  failedDownloadCount: 0,
  missingPhotoCount: 0,
  failedItemCount: 0,
  replacedEditCount: 0,
  lastSyncAt: null,
};

type SyncStatus = SyncEngineState & {
  description: SyncStatusDescription;
  summary: SyncSummary;
  syncNow: () => Promise<void>;
};

export const useSyncStatus = (): SyncStatus => {
  const { subscribe, getState, syncNow } = useServices().syncEngine;
  const account = useAccount();
  const engine = useSyncExternalStore(subscribe, getState);
  const now = useCurrentTime(ELAPSED_TIME_REFRESH_MS);
  const formatters = useFormatters();
  const { data: summary = EMPTY_SUMMARY } = useRecordQuery({
    queryKey: ['syncSummary', account.email],
    tables: [
      'device_state',
      'sync_queue',
      'media_upload',
      'media_download',
      'replaced_edit',
      ...VISIBLE_PHOTO_TABLES,
    ],
    read: getSyncSummary,
    enabled: account.isSignedIn,
  });

  const description = describeSyncStatus(
    { account, engine, summary, now },
    formatters,
  );
  return { ...engine, description, summary, syncNow };
};
