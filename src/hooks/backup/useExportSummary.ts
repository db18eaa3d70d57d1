import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { getExportSummary } from '@/services/backup/exportBackup';
import { useServices } from '@/store/ServicesContext';
import type { ExportSummary } from '@/types/backup';

export const useExportSummary = (): UseQueryResult<ExportSummary> => {
  const { fileStorage } = useServices();
  return useRecordQuery({
    queryKey: ['exportSummary'],
    tables: ['instrument', 'photo', 'media_upload'],
    read: reader => getExportSummary(reader, fileStorage),
  });
};
