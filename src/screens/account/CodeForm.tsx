import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { StackScreen } from '@/components/screen/StackScreen';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { spacing } from '@/theme/theme';
import { CODE_LENGTH, describeSignInError } from '@/utils/account/signIn';
import { hasStatus } from '@/utils/apiErrors';

import { CodeInput } from './CodeInput';
import { IconHeading } from './IconHeading';
import { ResendCodeButton } from './ResendCodeButton';

type CodeFormProps = {
  email: string;
  onSubmit: (code: string) => Promise<void>;
};

export const CodeForm = ({ email, onSubmit }: CodeFormProps): ReactNode => {
  const { isRunning, runTask } = useExclusiveTask();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitCode = async (submittedCode: string) => {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
      return;
    }
    try {
      await onSubmit(submittedCode);
    } catch (error) {
      setErrorMessage(describeSignInError(error));
      if (hasStatus(error, 400)) {
        setCode('');
      }
    }
  };

  const changeCode = (nextCode: string) => {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) {
      runTask(() => submitCode(nextCode));
    }
  };

  return (
    <StackScreen
      title="Sign in"
      footer={
        <Button
          label="Sign in"
          busy={isRunning}
          onPress={() => runTask(() => submitCode(code))}
        />
      }
    >
      <View style={styles.content}>
        <IconHeading
          icon="email-fast-outline"
          title="Check your email"
          message={`We sent a ${CODE_LENGTH}-digit code to ${email}. It works for 10 minutes.`}
        />
        <CodeInput code={code} error={errorMessage} onChange={changeCode} />
        <ResendCodeButton
          email={email}
          onSent={() => changeCode('')}
          onFailed={setErrorMessage}
        />
      </View>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 400,
  },
});
