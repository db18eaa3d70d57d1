import { useRef, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { useColumnLayoutReset } from '@/hooks/useColumnLayoutReset';
import { spacing } from '@/theme/theme';
import { groupByKey } from '@/utils/collections';

import { SectionHeader } from './SectionHeader';

/** Half of the gap between two cards. */
const CELL_PADDING = spacing.md / 2;

type Cell<Item> = { key: string; type: string } & (
  { title: string } | { item: Item }
);

type CardGridProps<Item> = {
  items: Item[];
  columnCount?: number;
  /** Items with the same title form a section. A null title has no heading. */
  getSectionTitle: (item: Item) => string | null;
  /** Cells are recycled among items of one type. */
  getItemType?: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  /** Spans all columns, above the first section. */
  header?: ReactNode;
  onEndReached?: () => void;
};

/** A virtualized list of cards in sections. */
export const CardGrid = <Item extends { id: string }>({
  items,
  columnCount = 1,
  getSectionTitle,
  getItemType = () => 'card',
  renderCard,
  header,
  onEndReached,
}: CardGridProps<Item>): ReactNode => {
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  useScrollToTop(listRef);
  useColumnLayoutReset(listRef, columnCount);

  const cells = [...groupByKey(items, getSectionTitle)].flatMap(
    ([title, sectionItems]): Cell<Item>[] => [
      ...(title === null ? [] : [{ key: title, type: 'heading', title }]),
      ...sectionItems.map(item => ({
        key: item.id,
        type: getItemType(item),
        item,
      })),
    ],
  );

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      numColumns={columnCount}
      overrideItemLayout={(layout, cell) => {
        layout.span = 'title' in cell ? columnCount : 1;
      }}
      renderItem={({ item: cell }) => (
        <View style={styles.cell}>
          {'title' in cell ? (
            <SectionHeader title={cell.title} />
          ) : (
            renderCard(cell.item)
          )}
        </View>
      )}
      ListHeaderComponent={
        header ? <View style={styles.cell}>{header}</View> : null
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // By default, a new first item would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter - CELL_PADDING,
    paddingBottom: spacing.md,
  },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
