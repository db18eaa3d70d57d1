import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { sizes, spacing } from '@/theme/theme';
import type { Spec } from '@/utils/instrument/specs';

type SpecRowProps = Spec & { trailing?: ReactNode };

export const SpecRow = ({
  label,
  value,
  trailing,
}: SpecRowProps): ReactNode => (
  <View style={styles.row}>
    <Typography color="textMuted" style={styles.label}>
      {label}
    </Typography>
    <Typography align="right" style={styles.value}>
      {value}
    </Typography>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
