import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useConfirm } from '@/hooks/useConfirm';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { PendingSignIn } from '@/types/sync';
import { describeSignInError } from '@/utils/account/signIn';

import { IconHeading } from './IconHeading';

type AccountChangeChoiceProps = {
  signIn: PendingSignIn;
  onSignedIn: () => void;
};

export const AccountChangeChoice = ({
  signIn,
  onSignedIn,
}: AccountChangeChoiceProps): ReactNode => {
  const { email, previousEmail } = signIn;
  const { completeSignIn, eraseAndSignIn } = useSignIn();
  const confirm = useConfirm();
  const { isRunning, runTask } = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState<string>();
  // An address gets a new account after its previous one was deleted.
  const previousOwner =
    previousEmail === email ? 'an account that was deleted' : previousEmail;

  const runSignIn = (finishSignIn: typeof completeSignIn) =>
    runTask(() =>
      finishSignIn(signIn).then(onSignedIn, (error: unknown) =>
        setErrorMessage(describeSignInError(error)),
      ),
    );

  const confirmReplace = async () => {
    const isConfirmed = await confirm({
      title: 'Replace this device’s collection?',
      message: `Everything on this device is erased, including changes that haven’t synced. You’ll see the collection of ${email} instead.`,
      confirmLabel: 'Erase and replace',
      destructive: true,
    });
    if (isConfirmed) {
      runSignIn(eraseAndSignIn);
    }
  };

  return (
    <StackScreen title="Sign in">
      <IconHeading
        icon="account-switch-outline"
        title="This is a different account"
        message={`The collection on this device belongs to ${previousOwner}. Nothing is sent until you choose.`}
      />
      {errorMessage !== undefined && (
        <Banner variant="error" message={errorMessage} />
      )}
      {isRunning ? (
        <ProgressPanel title="Signing in…" fraction={null} />
      ) : (
        <RowGroup>
          <ListRow
            strong
            icon="call-merge"
            iconColor="accent"
            title="Merge"
            subtitle={`Add this device’s collection to ${email}`}
            onPress={() => runSignIn(completeSignIn)}
          />
          <ListRow
            strong
            destructive
            icon="swap-horizontal"
            title="Replace"
            subtitle={`Erase this device, then download the collection of ${email}`}
            onPress={confirmReplace}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
};
