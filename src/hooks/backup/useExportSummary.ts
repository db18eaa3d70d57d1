import { useId } from 'react';

import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getExportSummary } from '@/services/backup/exportBackup';
import { useServices } from '@/store/ServicesContext';
import type { ExportSummary } from '@/types/backup';

export const useExportSummary = (): UseQueryResult<ExportSummary> => {
  const { fileStorage } = useServices();
  // Photo files are checked on each mount. Refreshing on every download would keep restarting the query.
  const mountId = useId();
  return useRecordQuery({
    queryKey: ['exportSummary', mountId],
    tables: ['instrument', 'photo'],
    read: reader => getExportSummary(reader, fileStorage),
  });
};
