import { useEffect, useState, type ReactNode } from 'react';

import { Keyboard, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { StackScreen } from '@/components/screen/StackScreen';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { ConfirmOptions } from '@/store/FeedbackContext';
import { spacing } from '@/theme/theme';
import { CancelledError } from '@/types/errors';
import { describeFailure } from '@/utils/failureMessages';

import { FieldRegistryContext, useFieldRegistry } from './fieldRegistry';

const SAVE_FAILURE_MESSAGE =
  'Couldn’t save. Your changes are still here. Check your free storage, then try again.';

type DeleteAction = {
  label: string;
  confirmation: ConfirmOptions;
  onDelete: () => Promise<unknown>;
  onDeleted?: () => void;
};

type FormScreenProps<Input extends FieldValues, Output, Result> = {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** A rejection is shown in a banner, except CancelledError, which only keeps the form open. */
  onSave: (values: Output) => Promise<Result>;
  /** Navigation in this callback skips the discard confirmation. Defaults to going back. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  /** A second button that validates and saves, then calls its own `onSaved`. */
  secondaryAction?: { label: string; onSaved: (result: Result) => void };
  deleteAction?: DeleteAction;
  children: ReactNode;
};

export const FormScreen = <Input extends FieldValues, Output, Result>({
  title,
  form,
  onSave,
  onSaved,
  saveLabel = 'Save',
  secondaryAction,
  deleteAction,
  children,
}: FormScreenProps<Input, Output, Result>): ReactNode => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const { runUnguarded } = useDiscardGuard(isDirty);
  const { registry, scrollRef, contentRef, revealFirstError, waitForTasks } =
    useFieldRegistry();
  const { isRunning, runTask } = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (submitCount > 0) {
      void revealFirstError();
    }
  }, [revealFirstError, submitCount]);

  const goBack = () => navigation.goBack();

  const saveForm = async (onSuccess: (result: Result) => void) => {
    setErrorMessage(null);
    Keyboard.dismiss();
    if (!(await waitForTasks())) {
      setErrorMessage(
        'Not saved yet. Check the message above, then save again.',
      );
      return;
    }
    // The user can close the form during the wait.
    if (!navigation.isFocused()) {
      return;
    }
    await form.handleSubmit(async values => {
      try {
        const result = await onSave(values);
        runUnguarded(() => onSuccess(result));
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          setErrorMessage(describeFailure(error, SAVE_FAILURE_MESSAGE));
        }
      }
    })();
  };

  const finishSecondaryAction = (result: Result) => {
    secondaryAction?.onSaved(result);
    scrollRef.current?.scrollTo({ y: 0 });
  };

  const deleteRecord = async ({
    onDelete,
    onDeleted = goBack,
  }: DeleteAction) => {
    try {
      await onDelete();
      runUnguarded(onDeleted);
    } catch {
      setErrorMessage('Couldn’t delete. Try again.');
    }
  };

  const confirmDeletion = async (action: DeleteAction) => {
    if (await confirm({ destructive: true, ...action.confirmation })) {
      runTask(() => deleteRecord(action));
    }
  };

  return (
    <StackScreen
      title={title}
      leading="close"
      scrollRef={scrollRef}
      actions={
        deleteAction && (
          <IconButton
            icon="trash-can-outline"
            label={deleteAction.label}
            color="negative"
            disabled={isRunning}
            onPress={() => void confirmDeletion(deleteAction)}
          />
        )
      }
      footer={
        <>
          {errorMessage !== null && (
            <Banner variant="error" message={errorMessage} />
          )}
          <View style={styles.buttons}>
            {secondaryAction && (
              <Button
                label={secondaryAction.label}
                variant="secondary"
                disabled={isRunning}
                onPress={() => runTask(() => saveForm(finishSecondaryAction))}
                style={styles.secondaryButton}
              />
            )}
            <Button
              label={saveLabel}
              busy={isRunning}
              onPress={() => runTask(() => saveForm(onSaved ?? goBack))}
              style={styles.saveButton}
            />
          </View>
        </>
      }
    >
      <FieldRegistryContext value={registry}>
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          {children}
        </View>
      </FieldRegistryContext>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
  // Takes nearly all the spare width, so that the longer label does not dominate the row.
  saveButton: { flexGrow: 100, flexShrink: 1 },
});
