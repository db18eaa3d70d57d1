import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSyncStatus } from '@/hooks/account/useSyncStatus';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';

import { AccountActions } from './AccountActions';
import { CurrencyQuestion } from './CurrencyQuestion';
import { FailedItemsSection } from './FailedItemsSection';
import { IconHeading } from './IconHeading';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';

export const AccountOverview = (): ReactNode => {
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { description, summary, failure, syncNow } = useSyncStatus();
  const { isRunning, runTask } = useExclusiveTask();
  const { kind, title, detail, fraction } = description;
  const { failedItemCount, replacedEditCount } = summary;
  const icon = SYNC_STATUS_ICONS[kind];

  return (
    <StackScreen title="Sync">
      {failure?.reason === 'currency' ? (
        <CurrencyQuestion conflict={failure.conflict} />
      ) : (
        <Card style={styles.statusCard}>
          <IconHeading
            icon={icon.name}
            iconColor={icon.color}
            title={title}
            message={detail}
          />
          {fraction !== undefined && (
            <ProgressBar label="Sync progress" fraction={fraction} />
          )}
          <Button
            variant="tonal"
            icon="sync"
            label="Sync now"
            busy={isRunning}
            onPress={() => runTask(syncNow)}
          />
        </Card>
      )}
      {replacedEditCount > 0 && (
        <RowGroup>
          <ListRow
            icon="history"
            iconColor="warning"
            title="Replaced edits"
            subtitle="Changed on two devices at once"
            value={formatNumber(replacedEditCount)}
            onPress={() => navigation.navigate('ReplacedEdits')}
          />
        </RowGroup>
      )}
      {failedItemCount > 0 && (
        <FailedItemsSection totalCount={failedItemCount} />
      )}
      <AccountActions
        hasUnsyncedChanges={
          summary.pendingRecordCount +
            summary.pendingUploadCount +
            failedItemCount >
          0
        }
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({ statusCard: { gap: spacing.md } });
