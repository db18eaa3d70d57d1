import type { ReactNode } from 'react';

import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useAccount } from '@/hooks/account/useAccount';
import { useConfirm } from '@/hooks/useConfirm';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';

type AccountActionsProps = { hasUnsyncedChanges: boolean };

export const AccountActions = ({
  hasUnsyncedChanges,
}: AccountActionsProps): ReactNode => {
  const { email, signOut, deleteAccount } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const { isRunning: isDeleting, runTask } = useExclusiveTask();

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: hasUnsyncedChanges
        ? 'Some changes haven’t synced yet. They stay on this device with your collection, and sync when you sign in again.'
        : 'Your collection stays on this device, and stops syncing until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut();
      showToast({ message: 'Signed out' });
    }
  };

  const runDeletion = async () => {
    try {
      await deleteAccount();
      showToast({ message: 'Account deleted' });
    } catch {
      showToast({
        variant: 'error',
        message:
          'Couldn’t delete your account. Check your connection, then try again.',
      });
    }
  };

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `This deletes ${email} from the server, with its synced gear and photos, and can’t be undone. Each device keeps the collection it already has.`,
      confirmLabel: 'Delete account',
      destructive: true,
    });
    if (isConfirmed) {
      runTask(runDeletion);
    }
  };

  if (isDeleting) {
    return <ProgressPanel title="Deleting your account…" fraction={null} />;
  }
  return (
    <>
      <SectionHeader variant="label" title={`Signed in as ${email}`} />
      <RowGroup>
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle="Keeps your collection on this device"
          onPress={() =>
            runAction(confirmSignOut, 'Couldn’t sign out. Try again.')
          }
        />
        <ListRow
          destructive
          icon="account-remove-outline"
          title="Delete account"
          subtitle="Removes your data from the server"
          onPress={confirmDeletion}
        />
      </RowGroup>
    </>
  );
};
