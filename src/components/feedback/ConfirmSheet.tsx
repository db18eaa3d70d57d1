import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import type { ConfirmOptions } from '@/store/FeedbackContext';

type ConfirmSheetProps = ConfirmOptions & {
  onClosed: (isConfirmed: boolean) => void;
};

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onClosed,
}: ConfirmSheetProps): ReactNode => {
  const [answer, setAnswer] = useState<boolean | null>(null);
  const recordAnswer = (isConfirmed: boolean) =>
    setAnswer(firstAnswer => firstAnswer ?? isConfirmed);

  return (
    <BottomSheet
      visible={answer === null}
      title={title}
      onClose={() => recordAnswer(false)}
      onClosed={() => onClosed(answer === true)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => recordAnswer(true)}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => recordAnswer(false)}
          />
        </>
      }
    >
      <Typography color="textMuted">{message}</Typography>
    </BottomSheet>
  );
};
