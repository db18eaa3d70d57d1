import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { screenStyles } from '@/components/screen/screenStyles';
import { Skeleton, SkeletonGroup } from '@/components/states/Skeleton';
import { useCollectionLayout } from '@/hooks/collection/useCollectionLayout';
import { radius, spacing } from '@/theme/theme';

import { SKELETON_HEIGHTS } from './list/listMetrics';

const ROW_COUNT = 6;

export const CollectionSkeleton = (): ReactNode => {
  const { layout, columnCount } = useCollectionLayout();

  return (
    <SkeletonGroup style={[screenStyles.scrollContent, styles.clipped]}>
      <Skeleton width={180} height={54} />
      <Skeleton height={46} borderRadius={radius.control} />
      <Skeleton width={260} height={36} borderRadius={radius.full} />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Skeleton
              key={columnIndex}
              height={SKELETON_HEIGHTS[layout]}
              borderRadius={radius.card}
              style={screenStyles.fill}
            />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
};

const styles = StyleSheet.create({
  clipped: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.md },
});
