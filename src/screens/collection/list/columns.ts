import { spacing } from '@/theme/theme';
import type { CollectionLayout } from '@/types/preferences';

/** Half of the gap between two columns. */
export const CELL_MARGIN = spacing.md / 2;

export const LIST_PADDING = spacing.gutter - CELL_MARGIN;

const TARGET_CARD_WIDTH = 200;
const MIN_ROW_WIDTH = 340;

/** Larger text needs wider cells, so it gives fewer columns. */
export const calculateColumnCount = (
  layout: CollectionLayout,
  listWidth: number,
  fontScale: number,
): number => {
  const scaledWidth = listWidth / Math.max(1, fontScale);
  return Math.max(
    1,
    layout === 'grid'
      ? Math.round(scaledWidth / TARGET_CARD_WIDTH)
      : Math.floor(scaledWidth / MIN_ROW_WIDTH),
  );
};
