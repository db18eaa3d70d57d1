import { useId } from 'react';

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
  // Photo files are checked on each mount. Refreshing on every download would keep restarting the query.
  const mountId = useId();
  return useRecordQuery({
    queryKey: ['reportReview', mountId, scope],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: reader => reviewReport(reader, fileStorage, scope),
    placeholderData: keepPreviousData,
  });
};
