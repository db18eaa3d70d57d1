import { Children, type ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/theme';

const MIN_BUTTON_WIDTH = 124;

type ButtonRowProps = { children: ReactNode };

/** Gives buttons equal widths, and stacks them when each would be too narrow for its label. */
export const ButtonRow = ({ children }: ButtonRowProps): ReactNode => {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
