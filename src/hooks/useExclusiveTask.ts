import { useRef, useState } from 'react';

type ExclusiveTask = {
  isRunning: boolean;
  /** Ignores the call while an earlier task is pending. `task` handles its own errors. */
  runTask: (task: () => Promise<void>) => void;
};

export const useExclusiveTask = (): ExclusiveTask => {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  const runTask = (task: () => Promise<void>) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  };

  return { isRunning, runTask };
};
