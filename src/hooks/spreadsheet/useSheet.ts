import { useState } from 'react';

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useTemporaryPath } from '@/hooks/useTemporaryPath';
import { readSheet } from '@/services/spreadsheet/readSheet';
import { useServices } from '@/store/ServicesContext';
import type { PickedDocument } from '@/types/files';
import type { Sheet } from '@/types/spreadsheet';

/** Reads the rows of `document`. Unmounting cancels the work and deletes the file. */
export const useSheet = (
  document: PickedDocument,
): { query: UseQueryResult<Sheet>; progressFraction: number } => {
  const { fileStorage } = useServices();
  const [progressFraction, onProgress] = useState(0);
  useTemporaryPath(document.path);
  const query = useQuery({
    queryKey: ['sheet', document.path],
    queryFn: ({ signal }) =>
      readSheet(document, fileStorage.readBytes, { signal, onProgress }),
    gcTime: 0,
  });
  return { query, progressFraction };
};
