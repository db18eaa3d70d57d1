import { spacing } from '@/theme/theme';

/** Half of the gap between two columns. */
export const CELL_MARGIN = spacing.md / 2;

export const LIST_PADDING = spacing.gutter - CELL_MARGIN;

export const SKELETON_HEIGHTS = { grid: 280, list: 76 };
