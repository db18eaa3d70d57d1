import { useEffect, useRef, type RefObject } from 'react';

import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

const EDGE_SIZE = 40;
const MAX_STEP = 12;
const STEP_INTERVAL_MS = 16;

type ListProps = Required<DraggableFlatListProps<unknown>>;
type DragValues = Parameters<ListProps['onAnimValInit']>[0];

type AutoscrollProps<Item> = Pick<
  ListProps,
  'autoscrollThreshold' | 'onAnimValInit' | 'onDragBegin' | 'onRelease'
> & { ref: RefObject<FlatList<Item> | null> };

/** Returns the signed distance to scroll, which grows as the cell moves toward an edge. */
const calculateStep = (values: DragValues): number => {
  const direction = Math.sign(values.touchTranslate.value);
  const startDistance = values.hoverOffset.value - values.scrollOffset.value;
  const endDistance =
    values.containerSize.value - values.activeCellSize.value - startDistance;
  const distance = Math.max(direction < 0 ? startDistance : endDistance, 0);
  return Math.round(
    direction * MAX_STEP * Math.max(1 - distance / EDGE_SIZE, 0),
  );
};

/**
 * Returns list props that replace draggable-flatlist's autoscroll. For the first frame of a drag,
 * the library counts earlier scrolling as drag distance, so its own autoscroll shifts the list.
 */
export const useAutoscroll = <Item>(): AutoscrollProps<Item> => {
  const listRef = useRef<FlatList<Item>>(null);
  const valuesRef = useRef<DragValues>(null);
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => () => clearInterval(timerRef.current), []);

  const scrollOneStep = () => {
    const values = valuesRef.current;
    if (!values?.isDraggingCell.value) {
      return;
    }
    const step = calculateStep(values);
    if (step !== 0) {
      const maxOffset =
        values.scrollViewSize.value - values.containerSize.value;
      const offset = Math.min(values.scrollOffset.value + step, maxOffset);
      listRef.current?.scrollToOffset({
        offset: Math.max(offset, 0),
        animated: false,
      });
    }
  };

  return {
    ref: listRef,
    // No distance to an edge is negative, so this disables the library's autoscroll.
    autoscrollThreshold: -1,
    onAnimValInit: values => {
      valuesRef.current = values;
    },
    onDragBegin: () => {
      // An earlier swipe that dragged no cell leaves its translation behind.
      valuesRef.current?.touchTranslate.set(0);
      clearInterval(timerRef.current);
      timerRef.current = setInterval(scrollOneStep, STEP_INTERVAL_MS);
    },
    onRelease: () => clearInterval(timerRef.current),
  };
};
