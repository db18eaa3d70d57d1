import type { ReactNode } from 'react';

import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Typography } from '@/components/base/Typography';
import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

type StatProps = {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export const Stat = ({
  label,
  value,
  variant = 'bodyStrong',
  color,
  style,
}: StatProps): ReactNode => (
  <View accessible role="group" aria-label={`${label}, ${value}`} style={style}>
    <Typography variant="caption" color="textMuted">
      {label}
    </Typography>
    <Typography variant={variant} color={color} tabular>
      {value}
    </Typography>
  </View>
);
