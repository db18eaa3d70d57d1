import { Children, type ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/theme';

const MIN_FIELD_WIDTH = 150;

type FieldRowProps = { children: ReactNode };

/** Lays fields out side by side, and stacks them when each would be too narrow for its text. */
export const FieldRow = ({ children }: FieldRowProps): ReactNode => {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? (
          <View style={[styles.cell, { flexBasis }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
