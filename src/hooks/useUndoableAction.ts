import { useRef } from 'react';

import type { Transaction } from '@/services/database/transaction';
import { useServices } from '@/store/ServicesContext';

import { useRunAction } from './useRunAction';
import { useToast } from './useToast';

type UndoableAction<Result> = {
  apply: (transaction: Transaction) => Promise<Result>;
  revert: (transaction: Transaction, result: Result) => Promise<void>;
  message: string;
};

/** Returns a press handler that commits `apply`, then shows `message` with an Undo that commits `revert`. */
export const useUndoableAction = <Result>({
  apply,
  revert,
  message,
}: UndoableAction<Result>): (() => void) => {
  const { recordStore } = useServices();
  const runAction = useRunAction();
  const showToast = useToast();
  // A double press would replace the toast with one whose Undo restores nothing.
  const isWritingRef = useRef(false);

  // Undo keeps this render's `revert`, because a recycled list cell can show another record by then.
  const applyAction = async () => {
    const result = await recordStore.write(apply);
    showToast({
      message,
      onUndo: () =>
        recordStore.write(transaction => revert(transaction, result)),
    });
  };

  return () => {
    if (!isWritingRef.current) {
      isWritingRef.current = true;
      runAction(() =>
        applyAction().finally(() => {
          isWritingRef.current = false;
        }),
      );
    }
  };
};
