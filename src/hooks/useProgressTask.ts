import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '@/types/errors';
import type { ProgressOptions } from '@/types/files';

import { useExclusiveTask } from './useExclusiveTask';

export type ProgressTask = {
  isRunning: boolean;
  fraction: number;
  /** The rejection of the last run. Null after success or Cancel. */
  error: unknown;
  startTask: (task: (progress: ProgressOptions) => Promise<unknown>) => void;
  cancelTask: () => void;
};

/** Runs one long task at a time. Unmounting cancels it. */
export const useProgressTask = (): ProgressTask => {
  const { isRunning, runTask } = useExclusiveTask();
  // Whole percentages limit a task to 100 renders.
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const abortControllerRef = useRef<AbortController>(null);

  const cancelTask = () => abortControllerRef.current?.abort();
  useEffect(() => cancelTask, []);

  const startTask: ProgressTask['startTask'] = task =>
    runTask(async () => {
      abortControllerRef.current = new AbortController();
      setError(null);
      setPercent(0);
      try {
        await task({
          signal: abortControllerRef.current.signal,
          onProgress: fraction => setPercent(Math.round(fraction * 100)),
        });
      } catch (taskError) {
        setError(taskError instanceof CancelledError ? null : taskError);
      }
    });

  return { isRunning, fraction: percent / 100, error, startTask, cancelTask };
};
