import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { summarizeSelection } from '@/services/repositories/bulkEdits';
import type { SelectionSummary } from '@/types/collection';

export const useSelectionSummary = (
  ids: string[],
): UseQueryResult<SelectionSummary> =>
  useRecordQuery({
    queryKey: ['selectionSummary', ids],
    tables: ['instrument', 'tag'],
    read: reader => summarizeSelection(reader, ids),
    placeholderData: keepPreviousData,
  });
