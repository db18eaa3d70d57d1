import { useRef } from 'react';

import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';

import { useConfirm } from './useConfirm';

type DiscardGuard = {
  /** Runs `navigate` without the confirmation, after a save or delete, unless the screen has closed. */
  runUnguarded: (navigate: () => void) => void;
};

/** Asks for confirmation before any action removes the screen while `hasChanges` is true. */
export const useDiscardGuard = (hasChanges: boolean): DiscardGuard => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const confirm = useConfirm();
  const isSuspendedRef = useRef(false);

  // An action from a screen that has closed would remove the screen below it.
  const isOpen = () =>
    navigation.getState()?.routes.some(route => route.key === key);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSuspendedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirm({
      title: 'Discard changes?',
      message: 'What you changed here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then(isConfirmed => {
      if (isConfirmed && isOpen()) {
        navigation.dispatch(action);
      }
    });
  });

  const runUnguarded = (navigate: () => void) => {
    if (!isOpen()) {
      return;
    }
    isSuspendedRef.current = true;
    try {
      navigate();
    } finally {
      isSuspendedRef.current = false;
    }
  };

  return { runUnguarded };
};
