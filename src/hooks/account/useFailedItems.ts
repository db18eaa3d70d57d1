import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { VISIBLE_PHOTO_TABLES } from '@/services/repositories/photos';
import {
  hasUploadFailed,
  listFailedItems,
  requeueFailedItems,
} from '@/services/sync/failedItems';
import { useServices } from '@/store/ServicesContext';
import type { FailedItem } from '@/types/sync';

import { useAccount } from './useAccount';

export const useFailedItems = (limit: number): UseQueryResult<FailedItem[]> =>
  useRecordQuery({
    queryKey: ['failedItems', limit],
    tables: ['sync_queue', 'media_upload', ...VISIBLE_PHOTO_TABLES],
    read: reader => listFailedItems(reader, limit),
  });

/** False while signed out, when a retry could do nothing. */
export const useHasUploadFailed = (mediaKey: string): boolean => {
  const { isSignedIn } = useAccount();
  const { data = false } = useRecordQuery({
    queryKey: ['hasUploadFailed', mediaKey],
    tables: ['media_upload'],
    read: reader => hasUploadFailed(reader, mediaKey),
    enabled: isSignedIn,
  });
  return isSignedIn && data;
};

export const useRetryFailedItems = (): (() => Promise<void>) => {
  const { recordStore, syncEngine } = useServices();
  return async () => {
    await recordStore.write(requeueFailedItems);
    await syncEngine.syncNow();
  };
};
