import { useEffect, type ReactNode } from 'react';

import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/theme';

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
};

export const Skeleton = ({
  width,
  height = 16,
  borderRadius = radius.small,
  style,
}: SkeletonProps): ReactNode => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        { width, height, borderRadius, backgroundColor: colors.surfaceVariant },
        style,
      ]}
    />
  );
};

type SkeletonGroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Animates its shapes together and presents them to screen readers as one indicator. */
export const SkeletonGroup = ({
  style,
  children,
}: SkeletonGroupProps): ReactNode => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
};

type SkeletonListProps = {
  rowCount?: number;
  rowHeight?: number;
  style?: StyleProp<ViewStyle>;
};

export const SkeletonList = ({
  rowCount = 4,
  rowHeight = 72,
  style,
}: SkeletonListProps): ReactNode => (
  <SkeletonGroup style={style}>
    {Array.from({ length: rowCount }, (_, index) => (
      <Skeleton key={index} height={rowHeight} borderRadius={radius.card} />
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({ group: { gap: spacing.md } });
