import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

const CELL_PADDING = 3;

type NoteGridProps = { maxColumnCount: number; children: ReactElement[] };

/** Balances its rows: 12 tiles with at most 8 columns become two rows of 6. */
export const NoteGrid = ({
  maxColumnCount,
  children,
}: NoteGridProps): ReactNode => {
  const rowCount = Math.ceil(children.length / maxColumnCount);
  const columnCount = Math.ceil(children.length / rowCount);

  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {children[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { margin: -CELL_PADDING },
  row: { flexDirection: 'row' },
  cell: { flex: 1, padding: CELL_PADDING },
});
