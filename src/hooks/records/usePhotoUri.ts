import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { findPhotoFile } from '@/services/files/photoFiles';
import { useServices } from '@/store/ServicesContext';
import type { PhotoSize } from '@/types/photos';

/** Scrolling a grid leaves a query behind for each photo that it passes. */
const UNUSED_QUERY_LIFETIME_MS = 5_000;

/** The data is null until the photo has been downloaded. */
export const usePhotoUri = (
  mediaKey: string,
  size: PhotoSize,
): UseQueryResult<string | null> => {
  const services = useServices();
  return useRecordQuery({
    queryKey: ['photoUri', mediaKey, size],
    gcTime: UNUSED_QUERY_LIFETIME_MS,
    // A save, an import and a download each write this table after storing the file.
    tables: ['media_upload'],
    read: async () => {
      const path = await findPhotoFile(services, mediaKey, size);
      return path && services.fileStorage.getFileUri(path);
    },
  });
};
