import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/hooks/useConfirm';
import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import { deleteShow, restoreShow } from '@/services/repositories/shows';
import type { Show } from '@/types/shows';

/** Returns a function that asks for confirmation, leaves the screen and deletes `show`. */
export const useDeleteShow = (show: Show): (() => Promise<void>) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const deleteShowRecords = useRecordMutation(deleteShow);
  const restoreShowRecords = useRecordMutation(restoreShow);

  return async () => {
    const isConfirmed = await confirm({
      title: `Delete ${show.title}?`,
      message:
        'Its setlist goes with it. Songs in your library and in other shows stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Leaving first keeps the screen from rendering its "no longer exists" state.
    navigation.goBack();
    const deletedRecords = await deleteShowRecords(show.id);
    showToast({
      message: 'Show deleted',
      onUndo: () => restoreShowRecords(deletedRecords),
    });
  };
};
