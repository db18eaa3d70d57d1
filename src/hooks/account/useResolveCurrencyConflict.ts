import { resolveCurrencyConflict } from '@/services/sync/currencyConflict';
import { useServices } from '@/store/ServicesContext';
import type { CurrencyConflict } from '@/types/sync';

/** Returns a function that settles on the currency `code` and resumes sync. */
export const useResolveCurrencyConflict = (
  conflict: CurrencyConflict,
): ((code: string) => Promise<void>) => {
  const { recordStore, syncEngine } = useServices();
  return async code => {
    await recordStore.write(transaction =>
      resolveCurrencyConflict(transaction, conflict, code),
    );
    await syncEngine.syncNow();
  };
};
