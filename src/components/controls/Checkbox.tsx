import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type CheckboxIndicatorProps = { checked: boolean };

/** The box alone, for a row or card that is itself the control. */
export const CheckboxIndicator = ({
  checked,
}: CheckboxIndicatorProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.box, checked && styles.checkedBox]}>
      {checked && <Icon name="check-bold" size={16} color="onAccent" />}
    </View>
  );
};

type CheckboxProps = {
  /** Read by screen readers; not displayed. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Must contain no control. */
  children: ReactNode;
};

export const Checkbox = ({
  label,
  checked,
  onChange,
  children,
}: CheckboxProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <CheckboxIndicator checked={checked} />
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.sm,
    },
    content: { flex: 1 },
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.small,
      borderWidth: 2,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
