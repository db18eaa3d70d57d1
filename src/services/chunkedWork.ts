import { CancelledError } from '@/types/errors';
import type { ProgressOptions } from '@/types/files';
import { splitIntoChunks } from '@/utils/collections';

const CHUNK_SIZE = 500;

export type Progress = Partial<ProgressOptions>;

/** Yields to the event loop, so that the UI renders `fraction` and can abort `signal`. */
export const reportProgress = async (
  { onProgress, signal }: Progress,
  fraction: number,
): Promise<void> => {
  onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new CancelledError();
  }
};

/** Maps the progress of one step onto the range from `start` to `end` of the whole. */
export const scaleProgress = (
  { onProgress, signal }: Progress,
  start: number,
  end: number,
): Progress => ({
  signal,
  onProgress: fraction => onProgress?.(start + fraction * (end - start)),
});

export const forEachChunk = async <Item>(
  items: Item[],
  processChunk: (chunk: Item[]) => void | Promise<void>,
  progress: Progress,
): Promise<void> => {
  const chunks = splitIntoChunks(items, CHUNK_SIZE);
  for (const [index, chunk] of chunks.entries()) {
    await processChunk(chunk);
    await reportProgress(progress, (index + 1) / chunks.length);
  }
};
