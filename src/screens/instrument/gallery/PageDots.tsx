import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type PageDotsProps = { pageCount: number; pageIndex: number };

export const PageDots = ({
  pageCount,
  pageIndex,
}: PageDotsProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: spacing.sm,
      paddingVertical: 6,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    dot: {
      width: 6,
      height: 6,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    activeDot: { width: 16, backgroundColor: colors.accent },
  });
