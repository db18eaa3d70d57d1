import { useRef } from 'react';

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from './useConfirm';

type DiscardGuard = {
  /** Runs `navigate` without the confirmation, for use after a save or delete. */
  runUnguarded: (navigate: () => void) => void;
};

/** Asks for confirmation before any action removes the screen while `hasChanges` is true. */
export const useDiscardGuard = (hasChanges: boolean): DiscardGuard => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSuspendedRef = useRef(false);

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
      if (isConfirmed) {
        navigation.dispatch(action);
      }
    });
  });

  const runUnguarded = (navigate: () => void) => {
    isSuspendedRef.current = true;
    try {
      navigate();
    } finally {
      isSuspendedRef.current = false;
    }
  };

  return { runUnguarded };
};
