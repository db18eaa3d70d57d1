import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import {
  deleteValuation,
  listValuations,
  updateValuation,
} from '@/services/repositories/valuations';
import type { EntryFields, Valuation } from '@/types/history';

export const useValuations = (
  instrumentId: string,
): UseQueryResult<Valuation[]> =>
  useRecordQuery({
    queryKey: ['valuations', instrumentId],
    tables: ['valuation'],
    read: reader => listValuations(reader, instrumentId),
  });

export const useUpdateValuation = (
  initial: Valuation,
): RecordMutation<EntryFields<'valuation'>> =>
  useRecordMutation((transaction, fields: EntryFields<'valuation'>) =>
    updateValuation(transaction, initial, fields),
  );

export const useDeleteValuation = (): ((
  valuation: Valuation,
) => Promise<void>) => {
  const writeWithUndo = useUndoableWrite();
  return valuation =>
    writeWithUndo({
      apply: transaction => deleteValuation(transaction, valuation),
      message: 'Valuation deleted',
    });
};
