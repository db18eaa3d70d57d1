import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { NotePickerField } from '@/components/records/NotePickerField';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useUpdateTuning } from '@/hooks/history/useStrings';
import { useToast } from '@/hooks/useToast';
import type { CustomTuning } from '@/types/history';
import type { StackRouteProps } from '@/types/navigation';
import { pickChangedFields } from '@/utils/changes';
import {
  createTuningFormSchema,
  toTuningFormValues,
} from '@/utils/history/tuningForm';

import { EntryLoader } from '../EntryLoader';

type TuningFormProps = { tuning: CustomTuning };

const TuningForm = ({ tuning }: TuningFormProps): ReactNode => {
  const stringCount = tuning.notes.length;
  const showToast = useToast();
  const updateTuning = useUpdateTuning(tuning.id);
  const deleteTuning = useDeleteEntry('tuning', 'Tuning deleted');
  const form = useForm({
    resolver: zodResolver(createTuningFormSchema(stringCount)),
    defaultValues: toTuningFormValues(tuning),
  });
  const { control } = form;

  return (
    <FormScreen
      title="Edit tuning"
      form={form}
      onSave={async fields => {
        await updateTuning(pickChangedFields(tuning, fields));
        showToast({ message: 'Tuning saved' });
      }}
      deleteAction={{
        label: 'Delete tuning',
        confirmation: {
          title: `Delete ${tuning.name}?`,
          message: 'String sets and songs that use it will have no tuning.',
          confirmLabel: 'Delete',
        },
        onDelete: () => deleteTuning(tuning.id),
      }}
    >
      <TextField
        control={control}
        name="name"
        label="Tuning name"
        placeholder="Optional"
      />
      <NotePickerField
        control={control}
        name="notes"
        label="Notes"
        stringCount={stringCount}
      />
      <Banner message="Changes apply to every string set and song that uses this tuning." />
    </FormScreen>
  );
};

export const TuningEditorScreen = ({
  route,
}: StackRouteProps<'TuningEditor'>): ReactNode => (
  <EntryLoader entity="tuning" id={route.params.tuningId}>
    {tuning => <TuningForm tuning={tuning} />}
  </EntryLoader>
);
