import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/feedback/Banner';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { useToast } from '@/hooks/useToast';
import type { ShowFields } from '@/types/shows';
import { showFormSchema, type ShowFormValues } from '@/utils/shows/showForm';

type ShowFormProps = {
  title: string;
  notice?: string;
  defaultValues: ShowFormValues;
  /** Resolves to the id of the show to open. */
  onSave: (fields: ShowFields) => Promise<string>;
};

export const ShowForm = ({
  title,
  notice,
  defaultValues,
  onSave,
}: ShowFormProps): ReactNode => {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(showFormSchema),
    defaultValues,
  });
  const { control } = form;

  const openShow = (showId: string) => {
    showToast({ message: 'Show saved' });
    // When no Show Detail is in the stack, `popTo` replaces the editor with one.
    navigation.dispatch(StackActions.popTo('ShowDetail', { showId }));
  };

  return (
    <FormScreen title={title} form={form} onSave={onSave} onSaved={openShow}>
      {notice ? (
        <Banner icon="playlist-music-outline" message={notice} />
      ) : null}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Album launch, Friday residency…"
      />
      <FieldRow>
        <DateField control={control} name="date" label="Date" />
        <TimeField control={control} name="time" label="Time" />
      </FieldRow>
      <TextField
        control={control}
        name="venue"
        label="Venue"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        placeholder="Load-in, soundcheck, backline, parking"
      />
    </FormScreen>
  );
};
