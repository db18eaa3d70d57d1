import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { StackScreen } from '@/components/screen/StackScreen';
import { useEraseDevice } from '@/hooks/settings/useEraseDevice';
import { useConfirm } from '@/hooks/useConfirm';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useToast } from '@/hooks/useToast';
import type { StackRouteProps } from '@/types/navigation';

export const DeleteDataScreen = ({
  navigation,
}: StackRouteProps<'DeleteData'>): ReactNode => {
  const eraseDevice = useEraseDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const deleteData = async () => {
    setFailureMessage(null);
    try {
      await eraseDevice();
    } catch {
      setFailureMessage(
        'Couldn’t delete everything on this device. Try again.',
      );
      return;
    }
    showToast({ message: 'All data deleted' });
    // A new route also discards the tabs' search text and filters.
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  };

  const requestDeletion = async () => {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message:
        'Everything in Tonecase is erased from this device. This can’t be undone.',
      confirmLabel: 'Delete permanently',
      destructive: true,
    });
    if (isConfirmed) {
      runTask(deleteData);
    }
  };

  return (
    <StackScreen
      title="Delete all data"
      footer={
        <Button
          label="Delete everything"
          variant="danger"
          busy={isRunning}
          onPress={requestDeletion}
        />
      }
    >
      {failureMessage && <Banner variant="error" message={failureMessage} />}
      <SectionHeader title="Start over on this device" />
      <Typography color="textMuted">
        Tonecase goes back to how it was when you installed it. This deletes:
      </Typography>
      <RowGroup>
        <ListRow
          icon="guitar-electric"
          title="Your gear"
          subtitle="With its photos, values and history"
        />
        <ListRow
          icon="playlist-music-outline"
          title="Your plans"
          subtitle="Wishlists, shows and songs"
        />
        <ListRow
          icon="cog-outline"
          title="Your settings"
          subtitle="With brands, tags, locations and types"
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          strong
          icon="tray-arrow-up"
          iconColor="accent"
          title="Export a backup first"
          subtitle="Import it later to bring everything back"
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
    </StackScreen>
  );
};
