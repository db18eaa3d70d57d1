import { reportProgress, type Progress } from '../chunkedWork';

const FILES_PER_REPORT = 10;

/** Runs one file operation at a time, and reports progress after every few. */
export const forEachFile = async <Item>(
  items: Item[],
  processFile: (item: Item) => Promise<void>,
  progress: Progress,
): Promise<void> => {
  for (const [index, item] of items.entries()) {
    if (index % FILES_PER_REPORT === 0) {
      await reportProgress(progress, index / items.length);
    }
    await processFile(item);
  }
  await reportProgress(progress, 1);
};
