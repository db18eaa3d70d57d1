import { useCallback, useState } from 'react';

import { BackHandler, Platform } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';

export type Selection = {
  /** Null outside selection mode. */
  ids: ReadonlySet<string> | null;
  /** Starts selection mode with exactly these ids. */
  selectIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
};

/** Android's back button ends selection mode while the screen is focused. */
export const useSelection = (): Selection => {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const isSelecting = ids !== null;

  const toggleId = useCallback((id: string) => {
    setIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (nextIds.has(id)) {
        nextIds.delete(id);
      } else {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIds(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    ids,
    selectIds: nextIds => setIds(new Set(nextIds)),
    toggleId,
    endSelection: () => setIds(null),
  };
};
