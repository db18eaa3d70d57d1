import { useState, type ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { describeSignInError, signInFormSchema } from '@/utils/account/signIn';
import { hasStatus } from '@/utils/apiErrors';

import { IconHeading } from './IconHeading';

type SignInFormProps = { hasExpired: boolean };

export const SignInForm = ({ hasExpired }: SignInFormProps): ReactNode => {
  const navigation = useNavigation();
  const { requestCode } = useSignIn();
  const { isRunning, runTask } = useExclusiveTask();
  const [isRateLimited, setIsRateLimited] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      setError('email', { message: describeSignInError(error) });
      setIsRateLimited(hasStatus(error, 429));
    }
  });
  const enterExistingCode = handleSubmit(({ email }) =>
    navigation.navigate('SignInCode', { email }),
  );

  return (
    <StackScreen
      title="Sign in"
      footer={
        <Button
          label="Email me a code"
          busy={isRunning}
          onPress={() => runTask(sendCode)}
        />
      }
    >
      <IconHeading
        icon="cloud-sync-outline"
        title="Your gear on every device"
        message="No password needed. Your first sign-in creates your account."
      />
      {hasExpired && (
        <Banner
          variant="warning"
          message="You’ve been signed out. Your changes are safe on this device, and sync when you sign in again."
        />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        returnKeyType="send"
        onSubmitEditing={() => runTask(sendCode)}
      />
      {isRateLimited && (
        <Button
          variant="secondary"
          label="I already have a code"
          onPress={enterExistingCode}
        />
      )}
      <SectionHeader variant="label" title="What sync stores" />
      <RowGroup>
        <ListRow
          icon="email-outline"
          title="Your email address"
          subtitle="Used only to send your sign-in codes"
        />
        <ListRow
          icon="guitar-electric"
          title="A copy of your collection"
          subtitle="Gear, photos, wishlists and shows, for your other devices"
        />
        <ListRow
          icon="shield-check-outline"
          title="No analytics, no ads"
          subtitle="Delete your account and its data at any time"
        />
      </RowGroup>
    </StackScreen>
  );
};
