import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { CHIP_HIT_SLOP } from './Chip';

type ChipRowProps = {
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  children: ReactNode;
};

/** Expects a parent with gutter padding, and scrolls through it to the screen's edges. */
export const ChipRow = ({ wrap = false, children }: ChipRowProps): ReactNode =>
  wrap ? (
    <View style={styles.wrapping}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -CHIP_HIT_SLOP,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: CHIP_HIT_SLOP,
  },
});
