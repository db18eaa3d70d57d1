import { useExclusiveAction } from './useExclusiveAction';
import { useUndoableWrite, type UndoableWrite } from './useUndoableWrite';

/** Returns a press handler that commits `write` with Undo, and shows a failure in a toast. */
export const useUndoableAction = <Result>(
  write: UndoableWrite<Result>,
): (() => void) => {
  const writeWithUndo = useUndoableWrite();
  // A double press would write twice and replace the first write's Undo.
  const { runAction } = useExclusiveAction();
  return () => runAction(() => writeWithUndo(write));
};
