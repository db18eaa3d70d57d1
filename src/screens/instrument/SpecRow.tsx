import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { sizes, spacing } from '@/theme/theme';
import type { Spec } from '@/utils/instrument/specs';

type SpecRowProps = Spec & { trailing?: ReactNode };

export const SpecRow = ({
  label,
  value,
  trailing,
}: SpecRowProps): ReactNode => {
  const isInline = !useIsLargeText();

  return (
    <View style={styles.row}>
      <View style={[styles.texts, isInline && styles.inlineTexts]}>
        <Typography color="textMuted" style={isInline && styles.inlineLabel}>
          {label}
        </Typography>
        <Typography style={isInline && styles.inlineValue}>{value}</Typography>
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineLabel: { maxWidth: '50%' },
  inlineValue: { flex: 1, textAlign: 'right' },
});
