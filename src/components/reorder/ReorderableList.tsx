import { useState, type ReactElement, type ReactNode } from 'react';

import {
  AccessibilityInfo,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import DraggableFlatList, {
  ScaleDecorator,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { createId } from '@/utils/ids';

import type { DragProps } from './DragHandle';
import { usePendingOrder } from './usePendingOrder';

// Exceeds the native touch slop, so that a scroll gesture wins when no item is dragged.
const ACTIVATION_DISTANCE = 12;
const LONG_PRESS_DELAY_MS = 250;
const DROP_ANIMATION = {
  damping: 40,
  mass: 0.5,
  stiffness: 800,
  energyThreshold: 0.0001,
};
const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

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
  onReorder: (items: Item[]) => unknown;
  horizontal?: boolean;
  /** Pass false for a vertical list inside another scroll view. */
  scrollEnabled?: boolean;
  header?: ReactElement | null;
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
  header,
  footer,
  style,
  contentContainerStyle,
}: ReorderableListProps<Item>): ReactNode => {
  const { orderedItems, saveOrder } = usePendingOrder(items, getKey, onReorder);
  const [cellKeys, setCellKeys] = useState<Record<string, string>>({});
  const lastIndex = orderedItems.length - 1;

  const getCellKey = (item: Item) => cellKeys[getKey(item)] ?? getKey(item);

  // A moved cell that stays mounted keeps its drag offset for one frame after the drop.
  const remountCells = (movedItems: Item[]) => {
    const newKeys = movedItems.map(item => [getKey(item), createId()] as const);
    setCellKeys({ ...cellKeys, ...Object.fromEntries(newKeys) });
  };

  const moveItem = (item: Item, targetIndex: number) => {
    const reorderedItems: Item[] = orderedItems.filter(other => other !== item);
    reorderedItems.splice(targetIndex, 0, item);
    void saveOrder(reorderedItems);
    AccessibilityInfo.announceForAccessibility(
      `Moved to ${targetIndex + 1} of ${orderedItems.length}`,
    );
  };

  const renderCell = ({ item, drag, isActive }: RenderItemParams<Item>) => {
    const index = orderedItems.findIndex(other => other === item);
    const dragProps: DragProps = {
      ...(horizontal
        ? { onLongPress: drag, delayLongPress: LONG_PRESS_DELAY_MS }
        : { onPressIn: drag }),
      accessibilityActions: [
        ...(index > 0 ? [MOVE_UP_ACTION] : []),
        ...(index < lastIndex ? [MOVE_DOWN_ACTION] : []),
      ],
      onAccessibilityAction: ({ nativeEvent }) =>
        moveItem(
          item,
          nativeEvent.actionName === MOVE_UP_ACTION.name
            ? index - 1
            : index + 1,
        ),
    };
    return (
      <ScaleDecorator activeScale={1.03}>
        {renderItem({ item, index, isDragging: isActive, dragProps })}
      </ScaleDecorator>
    );
  };

  return (
    <DraggableFlatList
      data={orderedItems}
      keyExtractor={getCellKey}
      renderItem={renderCell}
      onDragEnd={({ data, from, to }) => {
        if (from !== to) {
          remountCells(data.slice(Math.min(from, to), Math.max(from, to) + 1));
          void saveOrder(data);
        }
      }}
      horizontal={horizontal}
      testID={horizontal ? 'reorderable-row' : 'reorderable-column'}
      scrollEnabled={scrollEnabled}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_ANIMATION}
      initialNumToRender={24}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={style}
      contentContainerStyle={contentContainerStyle}
    />
  );
};
