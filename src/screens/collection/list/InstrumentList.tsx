import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';

import { StyleSheet } from 'react-native';

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';

import { Skeleton } from '@/components/states/Skeleton';
import { useCollectionLayout } from '@/hooks/collection/useCollectionLayout';
import type { Selection } from '@/hooks/collection/useSelection';
import { useToggleFavorite } from '@/hooks/collection/useToggleFavorite';
import type { InstrumentSearchResult } from '@/hooks/records/useInstrumentSearch';
import { useColumnLayoutReset } from '@/hooks/useColumnLayoutReset';
import { spacing } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';

import { InstrumentCard } from './InstrumentCard';
import { InstrumentRow } from './InstrumentRow';
import { CELL_MARGIN, LIST_PADDING, SKELETON_HEIGHTS } from './listMetrics';
import { useScrollAnchor } from './useScrollAnchor';

/** About one row of cards is rendered beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;

type InstrumentListProps = {
  search: InstrumentSearchResult;
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
};

export const InstrumentList = ({
  search: { data: instruments = [], pagingProps },
  scrollResetKey,
  selection,
  header,
  emptyState,
}: InstrumentListProps): ReactNode => {
  const navigation = useNavigation();
  const { layout, columnCount } = useCollectionLayout();
  const toggleFavorite = useToggleFavorite();
  const listRef = useRef<FlashListRef<InstrumentSummary | null>>(null);
  const updateScrollAnchor = useScrollAnchor(listRef, layout);
  useScrollToTop(listRef);
  useColumnLayoutReset(listRef, columnCount);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  const openInstrument = useCallback(
    (instrumentId: string) =>
      navigation.navigate('InstrumentDetail', { instrumentId }),
    [navigation],
  );

  const renderItem: ListRenderItem<InstrumentSummary | null> = ({
    item,
    index,
  }) => {
    if (item === null) {
      return (
        <Skeleton height={SKELETON_HEIGHTS[layout]} style={styles.skeleton} />
      );
    }
    const itemProps = {
      instrument: item,
      isSelected: selection.ids?.has(item.id),
      onOpen: openInstrument,
      onToggleSelected: selection.toggleId,
    };
    return layout === 'grid' ? (
      <InstrumentCard {...itemProps} onToggleFavorite={toggleFavorite} />
    ) : (
      <InstrumentRow
        {...itemProps}
        startsCard={columnCount > 1 || index === 0}
        endsCard={columnCount > 1 || index === instruments.length - 1}
      />
    );
  };

  return (
    <FlashList
      // The heights measured for one layout do not apply to the other.
      key={layout}
      ref={listRef}
      testID="instrument-list"
      data={instruments}
      renderItem={renderItem}
      keyExtractor={(instrument, index) => instrument?.id ?? String(index)}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE}
      {...pagingProps}
      onScroll={updateScrollAnchor}
      // By default, a new first item would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingBottom: spacing.md },
  skeleton: { margin: CELL_MARGIN },
  header: {
    gap: spacing.md,
    paddingHorizontal: CELL_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
