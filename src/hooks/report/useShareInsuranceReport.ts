import { shareInsuranceReport } from '@/services/report/insuranceReport';
import { useServices } from '@/store/ServicesContext';
import type { ProgressOptions, ShareOutcome } from '@/types/files';
import type { InsuranceReport } from '@/types/report';

export const useShareInsuranceReport = (): ((
  report: InsuranceReport,
  progress: ProgressOptions,
) => Promise<ShareOutcome>) => {
  const services = useServices();
  return (report, progress) => shareInsuranceReport(services, report, progress);
};
