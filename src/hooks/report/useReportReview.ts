import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { reviewReport } from '@/services/report/insuranceReport';
import { INSTRUMENT_SUMMARY_TABLES } from '@/services/repositories/instrumentSummaries';
import { useServices } from '@/store/ServicesContext';
import type { ReportReview, ReportScope } from '@/types/report';

export const useReportReview = (
  scope: ReportScope,
): UseQueryResult<ReportReview> => {
  const { fileStorage } = useServices();
  return useRecordQuery({
    queryKey: ['reportReview', scope],
    tables: [...INSTRUMENT_SUMMARY_TABLES, 'media_download'],
    read: reader => reviewReport(reader, fileStorage, scope),
    placeholderData: keepPreviousData,
  });
};
