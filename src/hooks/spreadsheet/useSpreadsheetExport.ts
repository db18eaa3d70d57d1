import { exportSpreadsheet } from '@/services/spreadsheet/exportSpreadsheet';
import { useServices } from '@/store/ServicesContext';
import type { ProgressOptions, ShareOutcome } from '@/types/files';

/** Returns a function that shares the collection as a CSV file. It rejects on failure. */
export const useSpreadsheetExport = (): ((
  progress?: ProgressOptions,
) => Promise<ShareOutcome>) => {
  const services = useServices();
  return progress => exportSpreadsheet(services, progress);
};
