import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import { deleteRecords } from '@/services/database/recordWrites';
import { saveStringSet } from '@/services/repositories/stringSets';
import type { StringSet } from '@/types/history';

/** Returns a function that installs a new copy of `stringSet` today. */
export const useRestring = (stringSet: StringSet): (() => Promise<void>) => {
  const { instrumentId, brand, gauge, stringCount, tuningId } = stringSet;
  const showToast = useToast();
  const installCopy = useRecordMutation(transaction =>
    saveStringSet(transaction, {
      instrumentId,
      initial: null,
      fields: {
        brand,
        gauge,
        stringCount,
        tuning: tuningId,
        installedDate: transaction.today,
      },
    }),
  );
  const deleteCopy = useRecordMutation((transaction, id: string) =>
    deleteRecords(transaction, 'string_set', [id]),
  );

  return async () => {
    const copyId = await installCopy();
    showToast({
      message: 'Fresh strings logged',
      onUndo: () => deleteCopy(copyId),
    });
  };
};
