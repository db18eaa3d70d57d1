import type { ReactNode } from 'react';

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/base/Touchable';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type CardProps = {
  /** Makes the card a button, which must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const Card = ({
  onPress,
  'aria-label': ariaLabel,
  padded = true,
  style,
  children,
}: CardProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, padded && styles.padded, style];

  return onPress ? (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    padded: { padding: spacing.lg },
  });
