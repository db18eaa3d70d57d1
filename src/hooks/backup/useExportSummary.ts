import { useId } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getExportSummary } from '@/services/backup/exportBackup';
import { VISIBLE_PHOTO_TABLES } from '@/services/repositories/photos';
import { useServices } from '@/store/ServicesContext';
import type { ExportSummary } from '@/types/backup';

export const useExportSummary = (): UseQueryResult<ExportSummary> => {
  const { fileStorage } = useServices();
  // Photo files are checked on each mount. Refreshing on every download would keep restarting the query.
  const mountId = useId();
  return useRecordQuery({
    queryKey: ['exportSummary', mountId],
    tables: VISIBLE_PHOTO_TABLES,
    read: reader => getExportSummary(reader, fileStorage),
  });
};
