import type { ReactNode } from 'react';

import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { SkeletonList } from '@/components/states/Skeleton';
import { useAccount } from '@/hooks/account/useAccount';
import type { StackRouteProps } from '@/types/navigation';

import { AccountOverview } from './AccountOverview';
import { SignInForm } from './SignInForm';

export const AccountScreen = ({
  navigation,
}: StackRouteProps<'Account'>): ReactNode => {
  const { status } = useAccount();

  switch (status) {
    case 'signedIn':
      return <AccountOverview />;
    case 'signedOut':
    case 'expired':
      return <SignInForm hasExpired={status === 'expired'} />;
    case 'loading':
      return (
        <StackScreen title="Sync">
          <SkeletonList rowCount={3} />
        </StackScreen>
      );
    case 'unavailable':
      return (
        <StackScreen title="Sync">
          <EmptyState
            icon="cloud-off-outline"
            title="Sync isn’t set up"
            message="This version of Tonecase has no sync server. To move your collection to another device, export it here and import it there."
            action={{
              label: 'Export',
              onPress: () => navigation.navigate('Export'),
            }}
          />
        </StackScreen>
      );
  }
};
