import { useRef } from 'react';

import { useRunAction } from './useRunAction';
import { useUndoableWrite, type UndoableWrite } from './useUndoableWrite';

/** Returns a press handler that commits `write` with Undo, and shows a failure in a toast. */
export const useUndoableAction = <Result>(
  write: UndoableWrite<Result>,
): (() => void) => {
  const writeWithUndo = useUndoableWrite();
  const runAction = useRunAction();
  // A double press would write twice and replace the first write's Undo.
  const isWritingRef = useRef(false);

  return () => {
    if (!isWritingRef.current) {
      isWritingRef.current = true;
      runAction(() =>
        writeWithUndo(write).finally(() => {
          isWritingRef.current = false;
        }),
      );
    }
  };
};
