import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useToday } from '@/hooks/useToday';
import { getEditorSource } from '@/services/repositories/editorSource';
import { INSTRUMENT_SUMMARY_TABLES } from '@/services/repositories/instrumentSummaries';
import type { EditorSource } from '@/types/editor';
import type { StackParams } from '@/types/navigation';

/** The data is null when the record that `params` names no longer exists. */
export const useEditorSource = (
  params: StackParams['InstrumentEditor'],
): UseQueryResult<EditorSource | null> => {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['editorSource', params, today],
    tables: [...INSTRUMENT_SUMMARY_TABLES, 'wishlist_item'],
    read: reader => getEditorSource(reader, params, today),
  });
};
