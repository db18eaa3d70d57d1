import type { ReactNode } from 'react';

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

import { Divider } from './Divider';

type CardRowProps = {
  startsCard: boolean;
  endsCard: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A virtualized list cannot wrap its rows in a `Card`, so consecutive rows draw one together. */
export const CardRow = ({
  startsCard,
  endsCard,
  style,
  children,
}: CardRowProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      style={[
        styles.row,
        startsCard && styles.top,
        endsCard && styles.bottom,
        style,
      ]}
    >
      {children}
      {!endsCard && <Divider />}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    top: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    bottom: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  });
