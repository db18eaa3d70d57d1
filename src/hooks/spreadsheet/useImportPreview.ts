import { useId, useState } from 'react';

import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildPreview } from '@/services/spreadsheet/buildPreview';
import { loadImportContext } from '@/services/spreadsheet/importItems';
import { useServices } from '@/store/ServicesContext';
import type { ImportChoices, ImportPreview, Sheet } from '@/types/spreadsheet';

/** Keeps the previous preview while it builds the one for new `choices`. */
export const useImportPreview = (
  sheet: Sheet,
  choices: ImportChoices,
): { query: UseQueryResult<ImportPreview>; progressFraction: number } => {
  const services = useServices();
  const previewId = useId();
  const [progressFraction, onProgress] = useState(0);
  const query = useQuery({
    queryKey: ['sheetPreview', previewId, choices],
    queryFn: async ({ signal }) =>
      buildPreview(sheet, choices, await loadImportContext(services), {
        signal,
        onProgress,
      }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, progressFraction };
};
