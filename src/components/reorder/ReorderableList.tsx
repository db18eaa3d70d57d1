import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { ScrollLockContext } from '@/components/screen/ScrollLockContext';
import { createId } from '@/utils/ids';

import type { DragProps } from './DragHandle';
import { useAutoscroll } from './useAutoscroll';
import { usePendingOrder, type ItemMove } from './usePendingOrder';

// Exceeds the native touch slop, so that a scroll gesture wins when no item is dragged.
const ACTIVATION_DISTANCE = 12;
const LONG_PRESS_DELAY_MS = 250;
/** Fills a phone's screen. */
const INITIAL_ITEM_COUNT = 8;
const DRAG_SCALE = 1.03;
const DROP_ANIMATION = {
  damping: 40,
  mass: 0.5,
  stiffness: 800,
  energyThreshold: 0.0001,
};
const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

type Cell<Item> = { key: string; item: Item; index: number };

type ReorderableListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  /** Spread `dragProps` on a DragHandle or, in a horizontal list, on the item's Touchable. */
  renderItem: (info: {
    item: Item;
    index: number;
    isDragging: boolean;
    dragProps: DragProps;
  }) => ReactNode;
  /** If it returns a promise that rejects, the saved order is restored. */
  onReorder: (items: Item[], move: ItemMove) => unknown;
  /** A horizontal list scrolls to its end when it gains items. */
  horizontal?: boolean;
  /** Pass false for a vertical list inside another scroll view. */
  scrollEnabled?: boolean;
  footer?: ReactElement | null;
  style?: StyleProp<ViewStyle>;
  contentContainerStyle?: StyleProp<ViewStyle>;
};

export const ReorderableList = <Item,>({
  items,
  getKey,
  renderItem,
  onReorder,
  horizontal = false,
  scrollEnabled = true,
  footer,
  style,
  contentContainerStyle,
}: ReorderableListProps<Item>): ReactNode => {
  const { orderedItems, saveMove } = usePendingOrder(items, getKey, onReorder);
  const autoscrollProps = useAutoscroll<Cell<Item>>();
  const setIsScrollLocked = useContext(ScrollLockContext);
  const measuredItemCountRef = useRef(items.length);
  const [cellKeys, setCellKeys] = useState<Record<string, string>>({});
  const cells = orderedItems.map((item, index) => ({
    key: cellKeys[getKey(item)] ?? getKey(item),
    item,
    index,
  }));

  // A moved cell that stays mounted keeps its drag offset for one frame after the drop. The list
  // also clears its drag state only when a key changes, so a drop at the same index needs one too.
  const remountCells = ({ fromIndex, toIndex }: ItemMove) => {
    const newKeys = orderedItems
      .slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1)
      .map(item => [getKey(item), createId()] as const);
    setCellKeys({ ...cellKeys, ...Object.fromEntries(newKeys) });
  };

  const finishDrag = (move: ItemMove) => {
    setIsScrollLocked(false);
    remountCells(move);
    if (move.fromIndex !== move.toIndex) {
      void saveMove(move);
    }
  };

  const moveItem = (fromIndex: number, toIndex: number) => {
    void saveMove({ fromIndex, toIndex });
    AccessibilityInfo.announceForAccessibility(
      `Moved to ${toIndex + 1} of ${cells.length}`,
    );
  };

  const revealAddedItems = (contentWidth: number) => {
    if (horizontal && items.length > measuredItemCountRef.current) {
      autoscrollProps.ref.current?.scrollToOffset({ offset: contentWidth });
    }
    measuredItemCountRef.current = items.length;
  };

  const renderCell = ({
    item: { item, index },
    drag,
    isActive,
  }: RenderItemParams<Cell<Item>>) => {
    // An enclosing scroll view would take the touch before it has moved ACTIVATION_DISTANCE.
    const startDrag = () => {
      setIsScrollLocked(true);
      drag();
    };
    const dragProps: DragProps = {
      ...(horizontal
        ? { onLongPress: startDrag, delayLongPress: LONG_PRESS_DELAY_MS }
        : { onPressIn: startDrag }),
      onPressOut: () => setIsScrollLocked(false),
      accessibilityActions: [
        ...(index > 0 ? [MOVE_UP_ACTION] : []),
        ...(index < cells.length - 1 ? [MOVE_DOWN_ACTION] : []),
      ],
      onAccessibilityAction: ({ nativeEvent }) =>
        moveItem(
          index,
          nativeEvent.actionName === MOVE_UP_ACTION.name
            ? index - 1
            : index + 1,
        ),
    };
    return (
      <View
        style={[
          horizontal && styles.horizontalCell,
          { transform: [{ scale: isActive ? DRAG_SCALE : 1 }] },
        ]}
        collapsable={false}
      >
        {renderItem({ item, index, isDragging: isActive, dragProps })}
      </View>
    );
  };

  return (
    <DraggableFlatList
      {...autoscrollProps}
      data={cells}
      keyExtractor={cell => cell.key}
      renderItem={renderCell}
      onDragEnd={({ from, to }) => finishDrag({ fromIndex: from, toIndex: to })}
      onContentSizeChange={revealAddedItems}
      horizontal={horizontal}
      testID={horizontal ? 'reorderable-row' : 'reorderable-column'}
      scrollEnabled={scrollEnabled}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION}
      initialNumToRender={
        scrollEnabled && !horizontal ? INITIAL_ITEM_COUNT : cells.length
      }
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      ListFooterComponent={footer}
      containerStyle={style}
      contentContainerStyle={contentContainerStyle}
    />
  );
};

const styles = StyleSheet.create({
  horizontalCell: { flex: 1, flexDirection: 'row' },
});
