import type { ReactNode } from 'react';

import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'danger' | 'text';

type ButtonColors = { background?: ColorName; foreground: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  tonal: { background: 'accentContainer', foreground: 'accent' },
  danger: { background: 'negative', foreground: 'onAccent' },
  text: { foreground: 'accent' },
};

// The label of a disabled primary button says what to do first, so it keeps its contrast.
const DISABLED_PRIMARY_COLORS: ButtonColors = {
  background: 'surfaceVariant',
  foreground: 'textMuted',
};

// A text button shares its row with a title, which must keep room.
const MAX_TEXT_BUTTON_FONT_SCALE = 1.4;

/** A button that its host component styles and positions. */
export type ButtonAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  'aria-label'?: string;
};

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  icon,
  'aria-label': ariaLabel = label,
  variant = 'primary',
  disabled = false,
  busy = false,
  style,
}: ButtonProps): ReactNode => {
  const { colors } = useTheme();
  const isDisabledPrimary = disabled && variant === 'primary';
  const { background, foreground } = isDisabledPrimary
    ? DISABLED_PRIMARY_COLORS
    : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        isDisabledPrimary && styles.opaque,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!busy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Typography
        variant="bodyStrong"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={
          background ? undefined : MAX_TEXT_BUTTON_FONT_SCALE
        }
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radius.control,
  },
  filled: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
});
