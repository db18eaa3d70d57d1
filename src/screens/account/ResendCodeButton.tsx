import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { useCountdown } from '@/hooks/account/useCountdown';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/theme';
import {
  describeSignInError,
  RESEND_DELAY_SECONDS,
} from '@/utils/account/signIn';

type ResendCodeButtonProps = {
  email: string;
  onSent: () => void;
  onFailed: (message: string) => void;
};

export const ResendCodeButton = ({
  email,
  onSent,
  onFailed,
}: ResendCodeButtonProps): ReactNode => {
  const { requestCode } = useSignIn();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);

  const resendCode = async () => {
    try {
      await requestCode(email);
      restartCountdown();
      showToast({ message: 'New code sent' });
      onSent();
    } catch (error) {
      onFailed(describeSignInError(error));
    }
  };

  return remainingSeconds > 0 ? (
    <Typography
      tabular
      variant="small"
      color="textMuted"
      align="center"
      style={styles.countdown}
    >
      {`Send a new code in ${remainingSeconds} s`}
    </Typography>
  ) : (
    <Button
      variant="text"
      label="Send a new code"
      busy={isRunning}
      onPress={() => runTask(resendCode)}
    />
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
