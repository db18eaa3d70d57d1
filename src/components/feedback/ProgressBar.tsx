import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type ProgressBarProps = {
  /** Read by screen readers; not displayed. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export const ProgressBar = ({
  label,
  fraction,
}: ProgressBarProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const percent = fraction > 0 ? Math.min(fraction, 1) * 100 : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
    fill: {
      height: '100%',
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  });
