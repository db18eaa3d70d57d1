import { useUndoableAction } from '@/hooks/useUndoableAction';
import { saveStringSet } from '@/services/repositories/stringSets';
import type { StringSet } from '@/types/history';
import { getLaterDate } from '@/utils/dates';

/** Returns a press handler that installs a new copy of `stringSet` today. */
export const useRestring = (stringSet: StringSet): (() => void) => {
  const { instrumentId, brand, gauge, stringCount, tuningId } = stringSet;
  return useUndoableAction({
    apply: transaction =>
      saveStringSet(transaction, {
        instrumentId,
        initial: null,
        fields: {
          brand,
          gauge,
          stringCount,
          tuning: tuningId,
          // A set from another time zone can be dated after today, and only the latest set is active.
          installedDate: getLaterDate(
            stringSet.installedDate,
            transaction.today,
          ),
        },
      }),
    message: 'Fresh strings logged',
  });
};
