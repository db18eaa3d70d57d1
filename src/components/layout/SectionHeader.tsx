import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { spacing } from '@/theme/theme';

type SectionHeaderProps = {
  title: string;
  variant?: 'heading' | 'label';
  action?: ButtonAction;
};

export const SectionHeader = ({
  title,
  variant = 'heading',
  action,
}: SectionHeaderProps): ReactNode => (
  <View style={[styles.header, action ? styles.withAction : styles.titleOnly]}>
    <Typography
      role="heading"
      variant={variant}
      color={variant === 'label' ? 'textMuted' : 'text'}
      style={styles.title}
    >
      {title}
    </Typography>
    {action && <Button variant="text" {...action} />}
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleOnly: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  withAction: { marginBottom: -spacing.md },
  title: { flex: 1 },
});
