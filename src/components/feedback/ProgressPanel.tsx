import type { ReactNode } from 'react';

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme/theme';

import { ProgressBar } from './ProgressBar';

type ProgressPanelProps = {
  title: string;
  detail?: string;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  onCancel?: () => void;
};

export const ProgressPanel = ({
  title,
  detail,
  fraction,
  onCancel,
}: ProgressPanelProps): ReactNode => {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{title}</Typography>
          {detail ? (
            <Typography variant="caption" color="textMuted" tabular>
              {detail}
            </Typography>
          ) : null}
        </View>
        {fraction === null && (
          <ActivityIndicator aria-label={title} color={colors.accent} />
        )}
      </View>
      {fraction !== null && <ProgressBar label={title} fraction={fraction} />}
      {onCancel && (
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
