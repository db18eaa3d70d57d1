import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';

type FavoriteToggleProps = {
  instrument: InstrumentSummary;
  onPress: () => void;
};

/** Overlays the top left corner of its parent. */
export const FavoriteToggle = ({
  instrument: { name, favorite },
  onPress,
}: FavoriteToggleProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      role="checkbox"
      aria-label={`Favorite ${name}`}
      aria-checked={favorite}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.circle}>
        <Icon
          name={favorite ? 'heart' : 'heart-outline'}
          size={16}
          color={favorite ? 'accent' : 'textMuted'}
        />
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    target: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
    },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 30,
      height: 30,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  });
