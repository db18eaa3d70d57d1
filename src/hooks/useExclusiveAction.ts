import { useExclusiveTask } from './useExclusiveTask';
import { useRunAction, type RunAction } from './useRunAction';

type ExclusiveAction = { isRunning: boolean; runAction: RunAction };

/** A `useRunAction` that ignores calls while an earlier action is pending. */
export const useExclusiveAction = (): ExclusiveAction => {
  const { isRunning, runTask } = useExclusiveTask();
  const runAction = useRunAction();

  return {
    isRunning,
    runAction: (action, failureMessage) =>
      runTask(
        () =>
          new Promise(resolve =>
            runAction(() => action().finally(resolve), failureMessage),
          ),
      ),
  };
};
