import { useLayoutEffect, type RefObject } from 'react';

import type { FlashListRef } from '@shopify/flash-list';

/** FlashList otherwise keeps each cell as tall as its row was with the previous `columnCount`. */
export const useColumnLayoutReset = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  columnCount: number,
): void => {
  // A cleanup runs before the list's own layout effect for the new `columnCount`.
  useLayoutEffect(
    () => () => listRef.current?.clearLayoutCacheOnUpdate(),
    [listRef, columnCount],
  );
};
