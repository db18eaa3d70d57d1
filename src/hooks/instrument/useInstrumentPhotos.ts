import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { listPhotosByInstrument } from '@/services/repositories/photos';
import type { Photo } from '@/types/photos';

export const useInstrumentPhotos = (
  instrumentId: string,
): UseQueryResult<Photo[]> =>
  useRecordQuery({
    queryKey: ['instrumentPhotos', instrumentId],
    tables: ['photo', 'sort_order'],
    read: async reader => {
      const photosByInstrument = await listPhotosByInstrument(reader, [
        instrumentId,
      ]);
      return photosByInstrument.get(instrumentId) ?? [];
    },
  });
