const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;

/** Doubles with each consecutive failure after the first. */
export const calculateBackoffMs = (failureCount: number): number =>
  Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export const waitForDelay = (
  delayMs: number,
  signal: AbortSignal,
): Promise<void> =>
  new Promise(resolve => {
    const endDelay = () => {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const timeoutId = setTimeout(endDelay, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', endDelay);
  });

/**
 * Starts no more items after `maxConsecutiveErrorCount` rejections in a row.
 * Rethrows the first rejection once no item is in progress.
 */
export const processConcurrently = async <Item>(
  items: Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
  maxConsecutiveErrorCount = 1,
): Promise<void> => {
  const sharedIterator = items.values();
  const errors: unknown[] = [];
  let consecutiveErrorCount = 0;
  let isStopped = false;
  const runWorker = async () => {
    for (const item of sharedIterator) {
      try {
        await processItem(item);
        consecutiveErrorCount = 0;
      } catch (error) {
        errors.push(error);
        consecutiveErrorCount += 1;
        isStopped ||= consecutiveErrorCount >= maxConsecutiveErrorCount;
      }
      if (isStopped) {
        return;
      }
    }
  };

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
};

/**
 * Returns a function that runs `task`, one run at a time, and resolves when none is left.
 * Calls during a run cause one more run. A rejected run repeats with backoff.
 */
export const createTaskRunner = (
  task: () => Promise<void>,
  signal: AbortSignal,
): (() => Promise<void>) => {
  let isRequested = false;
  let isRunning = false;
  let completion = Promise.resolve();
  let failureCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimeoutId));

  const runWhileRequested = async () => {
    isRunning = true;
    clearTimeout(retryTimeoutId);
    while (isRequested && !signal.aborted) {
      isRequested = false;
      try {
        await task();
        failureCount = 0;
      } catch {
        failureCount += 1;
      }
    }
    if (failureCount > 0 && !signal.aborted) {
      retryTimeoutId = setTimeout(requestRun, calculateBackoffMs(failureCount));
    }
    isRunning = false;
  };

  const requestRun = (): Promise<void> => {
    isRequested = true;
    if (!isRunning) {
      completion = runWhileRequested();
    }
    return completion;
  };
  return requestRun;
};
