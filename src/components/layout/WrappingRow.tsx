import { Children, type ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

type WrappingRowProps = {
  /** At the default text size. It grows with the font scale. */
  minCellWidth: number;
  gap: number;
  children: ReactNode;
};

/** Gives `children` equal widths, and stacks them when each would be narrower than `minCellWidth`. */
export const WrappingRow = ({
  minCellWidth,
  gap,
  children,
}: WrappingRowProps): ReactNode => {
  const flexBasis = minCellWidth * useWindowDimensions().fontScale;

  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.cell, { flexBasis }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
