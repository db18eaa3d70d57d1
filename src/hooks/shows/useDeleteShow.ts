import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/hooks/useConfirm';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { deleteShow } from '@/services/repositories/shows';
import type { Show } from '@/types/shows';

/** Returns a function that asks for confirmation, leaves the screen and deletes `show`. */
export const useDeleteShow = (show: Show): (() => Promise<void>) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const writeWithUndo = useUndoableWrite();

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
    await writeWithUndo({
      apply: transaction => deleteShow(transaction, show.id),
      message: 'Show deleted',
    });
  };
};
