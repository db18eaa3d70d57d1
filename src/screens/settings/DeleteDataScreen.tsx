import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { StackScreen } from '@/components/screen/StackScreen';
import { useAccount } from '@/hooks/account/useAccount';
import { useEraseDevice } from '@/hooks/settings/useEraseDevice';
import { useConfirm } from '@/hooks/useConfirm';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useToast } from '@/hooks/useToast';
import type { StackRouteProps } from '@/types/navigation';

import { DeletionSummary } from './DeletionSummary';

const describeConsequence = (
  isSignedIn: boolean,
  includesAccount: boolean,
): string => {
  if (includesAccount) {
    return 'Everything is erased from this device, and your account is deleted. Other devices keep what they already have.';
  }
  return isSignedIn
    ? 'Everything is erased from this device, and you’re signed out. Your account keeps only what has already synced.'
    : 'Everything in Tonecase is erased from this device.';
};

export const DeleteDataScreen = ({
  navigation,
}: StackRouteProps<'DeleteData'>): ReactNode => {
  const { isSignedIn, email, deleteAccount } = useAccount();
  const eraseDevice = useEraseDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isAccountSelected, setIsAccountSelected] = useState(false);
  const includesAccount = isSignedIn && isAccountSelected;

  const deleteData = async () => {
    setFailureMessage(null);
    // The account goes first, because the erase discards the tokens that its deletion needs.
    if (includesAccount) {
      try {
        await deleteAccount();
      } catch {
        setFailureMessage(
          'Couldn’t delete your account, so nothing was erased here. Check your connection, then try again.',
        );
        return;
      }
    }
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
      message: `${describeConsequence(isSignedIn, includesAccount)} This can’t be undone.`,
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
        <>
          {failureMessage !== null && (
            <Banner variant="error" message={failureMessage} />
          )}
          <Button
            label="Delete everything"
            variant="danger"
            busy={isRunning}
            onPress={requestDeletion}
          />
        </>
      }
    >
      <DeletionSummary />
      {isSignedIn && (
        <RowGroup>
          <SwitchRow
            icon="account-remove-outline"
            title="Also delete my account"
            subtitle={`Removes ${email} and its synced gear and photos from the server`}
            value={isAccountSelected}
            onChange={setIsAccountSelected}
          />
        </RowGroup>
      )}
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
