import { useEffect, useRef, type RefObject } from 'react';

import { useWindowDimensions } from 'react-native';

import type { FlashListRef } from '@shopify/flash-list';

/** Also gives the list time to measure its new width. */
const RESIZE_DEBOUNCE_MS = 100;

/**
 * Keeps the first visible item in view when a resize changes the columns and row heights.
 * Returns the list's `onScroll` handler.
 */
export const useScrollAnchor = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): (() => void) => {
  const { width } = useWindowDimensions();
  const anchorIndexRef = useRef(0);
  const isResizingRef = useRef(false);

  useEffect(() => {
    const index = anchorIndexRef.current;
    if (index === 0) {
      return undefined;
    }
    isResizingRef.current = true;
    const timer = setTimeout(async () => {
      await listRef.current?.scrollToIndex({ index, animated: false });
      isResizingRef.current = false;
    }, RESIZE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [listRef, width]);

  return () => {
    // A resize also causes scroll events, which must not move the anchor.
    if (!isResizingRef.current) {
      anchorIndexRef.current = Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0);
    }
  };
};
