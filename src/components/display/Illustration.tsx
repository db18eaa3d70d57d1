import { useDeferredValue, useId, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Deferred } from '@/components/layout/Deferred';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { Artwork } from '@/types/illustrations';

import { createDrawing } from './drawing';

type DrawingProps = Artwork & { topMargin: number };

const Drawing = ({
  illustration,
  tint,
  topMargin,
}: DrawingProps): ReactNode => {
  const idPrefix = useId();
  const glowId = `${idPrefix}glow`;

  return (
    <>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={glowId} r="58%">
            <Stop offset={0} stopColor={tint} stopOpacity={0.28} />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${glowId})`} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, { top: topMargin }]}>
        {/* Native shapes cache their clip paths, so another drawing needs new views. */}
        <Svg
          key={illustration}
          width="100%"
          height="100%"
          viewBox="0 0 240 300"
        >
          {createDrawing({ illustration, tint }, idPrefix)}
        </Svg>
      </View>
    </>
  );
};

type IllustrationProps = {
  artwork: Artwork;
  /** Moves the drawing down; the glow still fills the parent. */
  topMargin?: number;
};

/**
 * Fills its parent, which sets the size and clips the corners. A drawing is about 50 native views,
 * so it renders in the background and appears after its backdrop, as a photo does.
 */
export const Illustration = ({
  artwork,
  topMargin = 0,
}: IllustrationProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const illustration = useDeferredValue(artwork.illustration);
  const tint = useDeferredValue(artwork.tint);
  // Until then, a recycled list cell holds another item's drawing.
  const isStale =
    illustration !== artwork.illustration || tint !== artwork.tint;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Deferred>
        <View
          collapsable={false}
          style={[StyleSheet.absoluteFill, isStale && styles.hidden]}
        >
          <Drawing
            illustration={illustration}
            tint={tint}
            topMargin={topMargin}
          />
        </View>
      </Deferred>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { pointerEvents: 'none', backgroundColor: colors.surfaceVariant },
    hidden: { opacity: 0 },
  });
