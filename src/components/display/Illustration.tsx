import { useId, useMemo, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { Artwork } from '@/types/illustrations';

import { createDrawing } from './drawing';

type IllustrationProps = {
  artwork: Artwork;
  /** Moves the drawing down; the glow still fills the parent. */
  topMargin?: number;
};

/** Fills its parent, which sets the size and clips the corners. */
export const Illustration = ({
  artwork: { illustration, tint },
  topMargin = 0,
}: IllustrationProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const idPrefix = useId();
  const glowId = `${idPrefix}glow`;
  const drawing = useMemo(
    () => createDrawing({ illustration, tint }, idPrefix),
    [illustration, tint, idPrefix],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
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
          {drawing}
        </Svg>
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { pointerEvents: 'none', backgroundColor: colors.surfaceVariant },
  });
