import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { Badge } from '@/components/display/Badge';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { useSyncStatus } from '@/hooks/account/useSyncStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import { joinWithCommas } from '@/utils/text';

import { SYNC_STATUS_ICONS } from './syncStatusIcons';

export const SyncStatusCard = (): ReactNode => {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { description, summary } = useSyncStatus();
  const { kind, title, detail, fraction } = description;
  const reviewLabel =
    summary.replacedEditCount > 0 &&
    formatCount(summary.replacedEditCount, 'replaced edit');

  return (
    <Card
      aria-label={joinWithCommas([title, detail, reviewLabel])}
      onPress={() => navigation.navigate('Account')}
      style={styles.card}
    >
      <View style={styles.row}>
        <Icon {...SYNC_STATUS_ICONS[kind]} size={26} />
        <View style={styles.texts}>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" color="textMuted">
            {detail}
          </Typography>
          {reviewLabel !== false && (
            <Badge label={reviewLabel} tone="warning" style={styles.badge} />
          )}
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </View>
      {fraction !== undefined && (
        <ProgressBar label="Sync progress" fraction={fraction} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
