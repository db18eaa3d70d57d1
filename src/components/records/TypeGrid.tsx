import type { ReactElement, ReactNode } from 'react';

import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/theme/theme';
import type { InstrumentType } from '@/types/instruments';

import { TypeImage } from './TypeImage';

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = 90;
const MIN_WIDE_TILE_WIDTH = 140;
const TILE_GAP = spacing.sm;

const useGridLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const minTileWidth = useIsWideWindow() ? MIN_WIDE_TILE_WIDTH : MIN_TILE_WIDTH;
  const rowWidth =
    width - insets.left - insets.right - 2 * spacing.gutter + TILE_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (minTileWidth * fontScale + TILE_GAP)),
  );
  return { columnCount, tileWidth: rowWidth / columnCount - TILE_GAP };
};

type TypeGridProps = {
  types: InstrumentType[];
  selectedTypeId: string | null;
  emptyState: ReactElement;
  onSelect: (type: InstrumentType) => void;
};

export const TypeGrid = ({
  types,
  selectedTypeId,
  emptyState,
  onSelect,
}: TypeGridProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { columnCount, tileWidth } = useGridLayout();

  const renderTile = ({ item: type }: { item: InstrumentType }) => {
    const isSelected = type.id === selectedTypeId;
    return (
      <Touchable
        role="radio"
        aria-label={type.name}
        aria-checked={isSelected}
        onPress={() => onSelect(type)}
        style={[
          styles.tile,
          isSelected && styles.selected,
          { width: tileWidth },
        ]}
      >
        <TypeImage type={type} iconSize={40} style={styles.image} />
        <Typography
          variant="label"
          align="center"
          numberOfLines={2}
          style={styles.name}
        >
          {type.name}
        </Typography>
      </Touchable>
    );
  };

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      role="radiogroup"
      aria-label="Types"
      data={types}
      numColumns={columnCount}
      renderItem={renderTile}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={emptyState}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={styles.content}
    />
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xs,
    },
    row: { gap: TILE_GAP },
    tile: {
      marginBottom: TILE_GAP,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 1.5px ${colors.accent}`,
    },
    image: {
      aspectRatio: 1.2,
      borderTopLeftRadius: radius.card - 1,
      borderTopRightRadius: radius.card - 1,
    },
    name: {
      marginVertical: 'auto',
      paddingHorizontal: spacing.xs,
      paddingVertical: 7,
    },
  });
