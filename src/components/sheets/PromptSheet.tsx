import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { LabeledInput } from '@/components/form/LabeledInput';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { DuplicateNameError } from '@/types/errors';
import { describeFailure } from '@/utils/failureMessages';

import { BottomSheet, type SheetProps } from './BottomSheet';

type PromptFormProps = {
  initialValue?: string;
  placeholder?: string;
  maxLength?: number;
  submitLabel?: string;
  /** Receives the trimmed, non-empty name. A rejection is shown inline. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
};

const PromptForm = ({
  initialValue = '',
  placeholder,
  maxLength,
  submitLabel = 'Save',
  onSubmit,
  onClose,
}: PromptFormProps): ReactNode => {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isRunning, runTask } = useExclusiveTask();

  const submitName = async () => {
    const name = text.trim();
    if (name === '') {
      setErrorMessage('Enter a name');
      return;
    }
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      setErrorMessage(
        error instanceof DuplicateNameError
          ? `“${name}” already exists`
          : describeFailure(error, 'Couldn’t save. Try again.'),
      );
    }
  };

  const changeText = (nextText: string) => {
    setText(nextText);
    setErrorMessage(undefined);
  };

  return (
    <>
      <LabeledInput
        autoFocus
        label="Name"
        value={text}
        error={errorMessage}
        placeholder={placeholder}
        maxLength={maxLength}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={() => runTask(submitName)}
      />
      <Button
        label={submitLabel}
        busy={isRunning}
        onPress={() => runTask(submitName)}
      />
    </>
  );
};

type PromptSheetProps = SheetProps & PromptFormProps;

export const PromptSheet = ({
  visible,
  title,
  onClosed,
  ...formProps
}: PromptSheetProps): ReactNode => (
  <BottomSheet
    visible={visible}
    title={title}
    onClose={formProps.onClose}
    onClosed={onClosed}
    headerAction={{ label: 'Cancel', onPress: formProps.onClose }}
  >
    <PromptForm {...formProps} />
  </BottomSheet>
);
