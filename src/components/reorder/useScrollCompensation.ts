import { useRef } from 'react';

import { useSharedValue, type SharedValue } from 'react-native-reanimated';

type ScrollCompensation = {
  listProps: {
    outerScrollOffset: SharedValue<number>;
    onScrollOffsetChange: (offset: number) => void;
  };
  /** Call it immediately before a drag starts. */
  compensateScroll: () => void;
};

/**
 * On the first frame of a drag, draggable-flatlist counts all scrolling since the previous drag
 * as drag distance, and autoscrolls. It sums the inner and outer scroll offsets, so an outer
 * offset of the opposite sign makes that distance 0.
 */
export const useScrollCompensation = (): ScrollCompensation => {
  const scrollOffsetRef = useRef(0);
  const outerScrollOffset = useSharedValue(0);

  return {
    listProps: {
      outerScrollOffset,
      onScrollOffsetChange: offset => {
        scrollOffsetRef.current = offset;
      },
    },
    compensateScroll: () => outerScrollOffset.set(-scrollOffsetRef.current),
  };
};
