import type { ProgressOptions } from '@/types/files';
import { throwIfAborted } from '@/utils/cancellation';
import { splitIntoChunks } from '@/utils/collections';

const ROWS_PER_CHUNK = 500;
const FILES_PER_CHUNK = 10;

export type Progress = Partial<ProgressOptions>;

/** Yields to the event loop, so that the UI renders `fraction` and can abort `signal`. */
export const reportProgress = async (
  { onProgress, signal }: Progress,
  fraction: number,
): Promise<void> => {
  onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  throwIfAborted(signal);
};

/** Maps the progress of one step onto the range from `start` to `end` of the whole. */
export const scaleProgress = <Options extends Progress>(
  progress: Options,
  start: number,
  end: number,
): Options => ({
  ...progress,
  onProgress: fraction =>
    progress.onProgress?.(start + fraction * (end - start)),
});

export const forEachChunk = async <Item>(
  items: Item[],
  processChunk: (chunk: Item[]) => void | Promise<void>,
  progress: Progress,
  chunkSize = ROWS_PER_CHUNK,
): Promise<void> => {
  const chunks = splitIntoChunks(items, chunkSize);
  for (const [index, chunk] of chunks.entries()) {
    await processChunk(chunk);
    await reportProgress(progress, (index + 1) / chunks.length);
  }
};

/** Runs one file operation at a time. */
export const forEachFile = <Item>(
  items: Item[],
  processFile: (item: Item) => Promise<void>,
  progress: Progress,
): Promise<void> => {
  const processChunk = async (chunk: Item[]) => {
    for (const item of chunk) {
      await processFile(item);
    }
  };
  return forEachChunk(items, processChunk, progress, FILES_PER_CHUNK);
};
