import { useState, type ReactNode } from 'react';

import { useSignIn } from '@/hooks/account/useSignIn';
import { useToast } from '@/hooks/useToast';
import type { StackRouteProps } from '@/types/navigation';
import type { PendingSignIn } from '@/types/sync';

import { AccountChangeChoice } from './AccountChangeChoice';
import { CodeForm } from './CodeForm';

export const SignInCodeScreen = ({
  route,
  navigation,
}: StackRouteProps<'SignInCode'>): ReactNode => {
  const { email } = route.params;
  const { verifyCode, completeSignIn } = useSignIn();
  const showToast = useToast();
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(
    null,
  );

  const handleSignedIn = () => {
    showToast({ message: 'Signed in' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const submitCode = async (code: string) => {
    const signIn = await verifyCode(email, code);
    if (signIn.previousEmail === null) {
      await completeSignIn(signIn);
      handleSignedIn();
    } else {
      setPendingSignIn(signIn);
    }
  };

  return pendingSignIn ? (
    <AccountChangeChoice signIn={pendingSignIn} onSignedIn={handleSignedIn} />
  ) : (
    <CodeForm email={email} onSubmit={submitCode} />
  );
};
