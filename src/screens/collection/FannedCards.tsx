import type { ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/display/Illustration';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import { TINTS } from '@/utils/finishes';

// Keeps the buttons under the cards in view on a small phone.
const COMPACT_WINDOW_HEIGHT = 700;

/** From the back to the front. */
const CARDS = [
  { position: 'left', illustration: 'acoustic-guitar', tint: TINTS.natural },
  { position: 'right', illustration: 'amp', tint: TINTS.blue },
  { position: 'center', illustration: 'electric-guitar', tint: TINTS.red },
] as const;

export const FannedCards = (): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {CARDS.map(({ position, ...artwork }) => (
        <View key={position} style={[styles.card, styles[position]]}>
          <View style={styles.image}>
            <Illustration artwork={artwork} />
          </View>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      width: '100%',
      maxWidth: 340,
      height: 190,
      marginVertical: spacing.md,
    },
    compact: { maxWidth: 180, height: 108, marginVertical: 0 },
    card: {
      position: 'absolute',
      top: '15%',
      width: '38%',
      height: '80%',
      borderRadius: radius.card,
    },
    left: { left: '5%', transform: [{ rotate: '-9deg' }] },
    right: { right: '5%', transform: [{ rotate: '9deg' }] },
    center: {
      top: 0,
      left: '26.5%',
      width: '47%',
      height: '100%',
      boxShadow: `0 8px 24px ${colors.shadow}`,
    },
    image: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  });
