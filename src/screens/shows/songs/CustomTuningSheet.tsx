import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/feedback/Banner';
import { TextField } from '@/components/form/TextField';
import { NotePickerField } from '@/components/records/NotePickerField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useCreateTuning } from '@/hooks/records/useTunings';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { createTuningFormSchema } from '@/utils/history/tuningForm';

type CustomTuningFormProps = {
  stringCount: number;
  onCreated: (tuningId: string) => void;
  onClose: () => void;
};

const CustomTuningForm = ({
  stringCount,
  onCreated,
  onClose,
}: CustomTuningFormProps): ReactNode => {
  const createTuning = useCreateTuning();
  const { isRunning, runTask } = useExclusiveTask();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createTuningFormSchema(stringCount)),
    defaultValues: { name: '', notes: [] },
  });
  const failureMessage = formState.errors.root?.message;

  const submitTuning = handleSubmit(async fields => {
    try {
      onCreated(await createTuning(fields));
      onClose();
    } catch {
      setError('root', { message: 'Couldn’t save. Try again.' });
    }
  });

  return (
    <>
      <NotePickerField
        control={control}
        name="notes"
        label="Notes"
        stringCount={stringCount}
      />
      <TextField
        control={control}
        name="name"
        label="Tuning name"
        placeholder="Optional"
        returnKeyType="done"
      />
      {failureMessage ? (
        <Banner variant="error" message={failureMessage} />
      ) : null}
      <Button
        label="Create tuning"
        busy={isRunning}
        onPress={() => runTask(submitTuning)}
      />
    </>
  );
};

type CustomTuningSheetProps = CustomTuningFormProps & { visible: boolean };

export const CustomTuningSheet = ({
  visible,
  ...formProps
}: CustomTuningSheetProps): ReactNode => (
  <BottomSheet
    visible={visible}
    title="Custom tuning"
    headerAction={{ label: 'Cancel', onPress: formProps.onClose }}
    onClose={formProps.onClose}
  >
    <CustomTuningForm {...formProps} />
  </BottomSheet>
);
