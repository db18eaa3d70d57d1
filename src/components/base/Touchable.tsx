import type { ReactNode } from 'react';

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

export const Touchable = ({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      disabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
