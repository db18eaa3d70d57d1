import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { SkeletonList } from '@/components/states/Skeleton';
import { spacing } from '@/theme/theme';

export const WishlistSkeleton = (): ReactNode => (
  <SkeletonList rowCount={3} rowHeight={160} style={styles.list} />
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
