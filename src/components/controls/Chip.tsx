import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

export const CHIP_HIT_SLOP = 6;

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Omit for a chip that runs an action and has no state. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
};

export const Chip = ({
  label,
  onPress,
  selected,
  role: explicitRole,
  icon,
  trailingIcon,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const role = explicitRole ?? (selected === undefined ? 'button' : 'checkbox');
  const color = selected ? 'accent' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography
        variant="chip"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: sizes.touchTarget - 2 * CHIP_HIT_SLOP,
      minWidth: sizes.touchTarget,
      maxWidth: 280,
      paddingHorizontal: 14,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.divider,
    },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentContainer,
    },
    label: { flexShrink: 1 },
  });
