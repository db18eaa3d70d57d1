import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { listLabels } from '@/services/repositories/labels';
import type { Label, LabelEntity } from '@/types/instruments';

export const useLabels = (entity: LabelEntity): UseQueryResult<Label[]> =>
  useRecordQuery({
    queryKey: ['labels', entity],
    tables: [entity],
    read: reader => listLabels(reader, entity),
  });
