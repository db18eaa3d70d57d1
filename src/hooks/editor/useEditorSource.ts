import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useToday } from '@/hooks/useToday';
import { getEditorSource } from '@/services/repositories/editorSource';
import type { EditorSource } from '@/types/editor';
import type { StackRouteProps } from '@/types/navigation';

/** Reads once per visit and depends on no table, so that a pull cannot replace the open form. */
export const useEditorSource = ({
  key,
  params,
}: StackRouteProps<'InstrumentEditor'>['route']): UseQueryResult<EditorSource | null> => {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['editorSource', key, params],
    tables: [],
    read: reader => getEditorSource(reader, params, today),
  });
};
