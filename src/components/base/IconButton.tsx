import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ColorName } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const defaultColor = variant === 'primary' ? 'onAccent' : 'text';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={2}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={color ?? defaultColor} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Typography variant="badge" color="onAccent" allowFontScaling={false}>
            {badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    surface: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.divider,
    },
    primary: { backgroundColor: colors.accent },
    plain: { backgroundColor: 'transparent' },
    badge: {
      position: 'absolute',
      top: -2,
      right: -2,
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  });
