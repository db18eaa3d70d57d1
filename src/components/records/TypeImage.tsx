import type { ReactNode } from 'react';

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Illustration } from '@/components/display/Illustration';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { InstrumentType } from '@/types/instruments';

type TypeImageProps = {
  type: InstrumentType;
  iconSize: number;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
};

/** The type's drawing, or its icon when it has no drawing. */
export const TypeImage = ({
  type: { illustration, tint, icon },
  iconSize,
  style,
}: TypeImageProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.frame, style]}>
      {illustration ? (
        <Illustration artwork={{ illustration, tint }} />
      ) : (
        <Icon name={icon} size={iconSize} color="accent" />
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
  });
