import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { sizes } from '@/theme/theme';

export type ToolbarAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
};

type ToolbarButtonProps = ToolbarAction & { disabled: boolean };

export const ToolbarButton = ({
  label,
  icon,
  onPress,
  destructive = false,
  disabled,
}: ToolbarButtonProps): ReactNode => {
  const color = destructive ? 'negative' : 'accent';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={22} color={color} />
      <Typography variant="badge" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
