import type { ReactNode } from 'react';

import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { PriceStatistics } from '@/types/marketplace';
import { calculateAxisPercent } from '@/utils/marketplace/priceStatistics';

export const REFERENCE_MARKER = {
  name: 'map-marker',
  size: 18,
  color: 'text',
} as const;

const BAND_HEIGHT = 16;
const DOT_SIZE = 6;
const MEDIAN_WIDTH = 4;
const MEDIAN_HEIGHT = 26;

type PriceAxisProps = {
  statistics: PriceStatistics;
  referenceCents: number | null;
};

/** Draws the range as a band, each listing as a dot, the median as a bar and the user's amount as a pin. */
export const PriceAxis = ({
  statistics: { pricesCents, minimumCents, medianCents, maximumCents },
  referenceCents,
}: PriceAxisProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const axisPricesCents = [
    minimumCents,
    maximumCents,
    referenceCents ?? medianCents,
  ];
  const getPercent = (cents: number) =>
    calculateAxisPercent(cents, axisPricesCents);
  const getPosition = (cents: number): ViewStyle => ({
    left: `${getPercent(cents)}%`,
  });

  return (
    <View
      aria-hidden
      style={[styles.axis, referenceCents !== null && styles.belowMarker]}
    >
      <View style={styles.line} />
      <View
        style={[
          styles.band,
          getPosition(minimumCents),
          { right: `${100 - getPercent(maximumCents)}%` },
        ]}
      />
      {pricesCents.map((cents, index) => (
        <View key={index} style={[styles.dot, getPosition(cents)]} />
      ))}
      <View style={[styles.median, getPosition(medianCents)]} />
      {referenceCents !== null && (
        <View style={[styles.marker, getPosition(referenceCents)]}>
          <Icon {...REFERENCE_MARKER} />
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    axis: {
      justifyContent: 'center',
      height: MEDIAN_HEIGHT,
      marginHorizontal: BAND_HEIGHT / 2,
    },
    belowMarker: { marginTop: spacing.sm },
    line: { height: 2, backgroundColor: colors.divider },
    band: {
      position: 'absolute',
      height: BAND_HEIGHT,
      marginHorizontal: -BAND_HEIGHT / 2,
      borderRadius: radius.full,
      backgroundColor: colors.accentContainer,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginLeft: -DOT_SIZE / 2,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    median: {
      position: 'absolute',
      width: MEDIAN_WIDTH,
      height: MEDIAN_HEIGHT,
      marginLeft: -MEDIAN_WIDTH / 2,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    marker: {
      position: 'absolute',
      bottom: (MEDIAN_HEIGHT + BAND_HEIGHT) / 2,
      marginLeft: -REFERENCE_MARKER.size / 2,
    },
  });
