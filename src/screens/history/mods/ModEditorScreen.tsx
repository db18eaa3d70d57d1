import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EditorContent } from '@/components/form/EditorContent';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { PhotosField } from '@/components/records/PhotosField';
import { useDeleteMod, useMod, useSaveMod } from '@/hooks/history/useMods';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/store/ServicesContext';
import type { Mod } from '@/types/history';
import type { StackRouteProps } from '@/types/navigation';
import { createModFormSchema, toModFormValues } from '@/utils/history/mods';

type ModFormProps = { instrumentId: string; mod?: Mod };

const ModForm = ({ instrumentId, mod }: ModFormProps): ReactNode => {
  const initial = mod ?? null;
  const { locale } = useServices();
  const formatters = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const saveMod = useSaveMod();
  const deleteMod = useDeleteMod();
  const form = useForm({
    resolver: zodResolver(createModFormSchema(locale.decimalSeparator)),
    defaultValues: toModFormValues(initial, today, formatters),
  });
  const { control } = form;

  return (
    <FormScreen
      title={mod ? 'Edit mod' : 'New mod'}
      form={form}
      onSave={async fields => {
        await saveMod({ instrumentId, initial, fields });
        showToast({ message: 'Mod saved' });
      }}
      deleteAction={
        mod && {
          label: 'Delete mod',
          confirmation: {
            title: `Delete ${mod.title}?`,
            message:
              mod.photos.length > 0
                ? 'This mod and its photo are removed from the history.'
                : 'This mod is removed from the history.',
            confirmLabel: 'Delete',
          },
          onDelete: () => deleteMod(mod),
        }
      }
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Refret, new tuners, setup…"
      />
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label="Date"
          maximumDate={today}
        />
        <MoneyField
          control={control}
          name="costCents"
          label="Cost"
          placeholder="Optional"
        />
      </FieldRow>
      <TextField
        multiline
        control={control}
        name="description"
        label="Description"
        placeholder="Parts used, who did the work"
      />
      <PhotosField control={control} name="photos" label="Photo" limit={1} />
    </FormScreen>
  );
};

type SavedModFormProps = { instrumentId: string; modId: string };

const SavedModForm = ({
  instrumentId,
  modId,
}: SavedModFormProps): ReactNode => {
  const modQuery = useMod(instrumentId, modId);

  return (
    <EditorContent query={modQuery} recordName="mod">
      {mod => <ModForm instrumentId={instrumentId} mod={mod} />}
    </EditorContent>
  );
};

export const ModEditorScreen = ({
  route,
}: StackRouteProps<'ModEditor'>): ReactNode => {
  const { instrumentId, modId } = route.params;

  return modId === undefined ? (
    <ModForm instrumentId={instrumentId} />
  ) : (
    <SavedModForm instrumentId={instrumentId} modId={modId} />
  );
};
