import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import {
  deleteCustomType,
  listCustomTypesWithUsage,
  replaceCustomType,
  type TypeReplacement,
} from '@/services/repositories/instrumentTypes';
import { WISHLIST_TABLES } from '@/services/repositories/wishlists';
import type { InstrumentType } from '@/types/instruments';
import type { WithUsage } from '@/types/settings';

type TypeManager = {
  typesQuery: UseQueryResult<WithUsage<InstrumentType>[]>;
  deleteType: RecordMutation<string>;
  replaceType: RecordMutation<TypeReplacement>;
};

export const useTypeManager = (): TypeManager => ({
  typesQuery: useRecordQuery({
    queryKey: ['customTypeUsage'],
    tables: ['instrument_type', 'instrument', ...WISHLIST_TABLES],
    read: listCustomTypesWithUsage,
  }),
  deleteType: useRecordMutation(deleteCustomType),
  replaceType: useRecordMutation(replaceCustomType),
});
