import type { ReactNode } from 'react';

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

export type IconName = MaterialDesignIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control or the adjacent text carries the label. */
export const Icon = ({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactNode => {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};
