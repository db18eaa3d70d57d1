import { useEffect, useRef, type RefObject } from 'react';

import { useWindowDimensions } from 'react-native';

import type { FlashListRef } from '@shopify/flash-list';

import type { CollectionLayout } from '@/types/preferences';

/** Also gives the list time to measure its new width. */
const RESIZE_DEBOUNCE_MS = 100;

/**
 * Keeps the first visible item in view when a resize or a new `layout` rearranges the items.
 * Returns the list's `onScroll` handler.
 */
export const useScrollAnchor = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  layout: CollectionLayout,
): (() => void) => {
  const { width } = useWindowDimensions();
  const anchorIndexRef = useRef(0);
  const isRestoringRef = useRef(false);

  useEffect(() => {
    const index = anchorIndexRef.current;
    if (index === 0) {
      return undefined;
    }
    isRestoringRef.current = true;
    const timer = setTimeout(async () => {
      await listRef.current?.scrollToIndex({ index, animated: false });
      isRestoringRef.current = false;
    }, RESIZE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [listRef, layout, width]);

  return () => {
    // A resize also causes scroll events, which must not move the anchor.
    if (!isRestoringRef.current) {
      anchorIndexRef.current = Math.max(
        0,
        listRef.current?.getFirstVisibleIndex() ?? 0,
      );
    }
  };
};
