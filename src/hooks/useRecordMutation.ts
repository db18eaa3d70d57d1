import { useMutation } from '@tanstack/react-query';

import type { Transaction } from '@/services/database/transaction';
import { useServices } from '@/store/ServicesContext';

export type RecordMutation<Input, Result = void> = (
  input: Input,
) => Promise<Result>;

/**
 * Returns a stable function that runs `write` in one transaction. It rejects on failure:
 * a form shows that itself, and any other caller wraps it in `useRunAction`.
 */
export const useRecordMutation = <Input = void, Result = void>(
  write: (transaction: Transaction, input: Input) => Promise<Result>,
): RecordMutation<Input, Result> => {
  const { recordStore } = useServices();
  return useMutation({
    mutationFn: (input: Input) =>
      recordStore.write(transaction => write(transaction, input)),
  }).mutateAsync;
};
