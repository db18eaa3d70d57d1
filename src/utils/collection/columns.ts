import type { CollectionLayout } from '@/types/preferences';

const TARGET_CARD_WIDTH = 210;
const MIN_ROW_WIDTH = 390;

export const calculateColumnCount = (
  layout: CollectionLayout,
  { width, fontScale }: { width: number; fontScale: number },
): number => {
  // A cell is part text and part picture, so it widens half as much as its text.
  const cellScale = Math.max(1, (1 + fontScale) / 2);
  const columnCount =
    layout === 'grid'
      ? Math.round(width / (TARGET_CARD_WIDTH * cellScale))
      : Math.floor(width / (MIN_ROW_WIDTH * cellScale));
  return Math.max(1, columnCount);
};
