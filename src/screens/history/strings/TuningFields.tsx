import { useEffect, useState, type ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/base/Button';
import { SelectBox } from '@/components/form/SelectBox';
import { TextField } from '@/components/form/TextField';
import { NotePickerField } from '@/components/records/NotePickerField';
import { TuningNotes } from '@/components/records/TuningNotes';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { StringSetFields } from '@/types/history';
import type { Tuning, TuningFamily } from '@/types/tunings';
import type { StringSetFormValues } from '@/utils/history/stringSetForm';
import {
  filterTuningsByLayout,
  findStandardTuning,
  formatNotes,
} from '@/utils/tunings';

type TuningFieldsProps = {
  form: UseFormReturn<StringSetFormValues, unknown, StringSetFields>;
  tunings: Tuning[];
  family: TuningFamily | null;
};

/** Selects a string set's tuning, or takes the notes of a new custom one. */
export const TuningFields = ({
  form,
  tunings,
  family,
}: TuningFieldsProps): ReactNode => {
  const { control, setValue, subscribe } = form;
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'tuningId' });
  const stringCount = useWatch({ control, name: 'stringCount' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tuning = tunings.find(({ id }) => id === field.value);
  const isNewTuning = field.value === null;

  // The selected tuning cannot fit another string count, so the standard one replaces it.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type, values }) => {
          if (
            name === 'stringCount' &&
            type === 'change' &&
            values.tuningId !== null
          ) {
            const standardTuning = findStandardTuning({
              count: values.stringCount,
              family,
            });
            setValue('tuningId', standardTuning?.id ?? null);
          }
        },
      }),
    [family, setValue, subscribe],
  );

  const startCustomTuning = () => {
    field.onChange(null);
    setIsSheetOpen(false);
  };

  return (
    <>
      <SelectBox
        label="Tuning"
        valueLabel={isNewTuning ? 'Custom' : tuning?.name}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {tuning && (
        <TuningNotes notes={tuning.notes} family={tuning.family ?? family} />
      )}
      {tuning?.family === null && (
        <Button
          label="Edit this tuning"
          icon="pencil-outline"
          variant="text"
          onPress={() =>
            navigation.navigate('TuningEditor', { tuningId: tuning.id })
          }
        />
      )}
      {isNewTuning && (
        <>
          <NotePickerField
            control={control}
            name="customTuning.notes"
            label="Notes"
            stringCount={stringCount}
          />
          <TextField
            control={control}
            name="customTuning.name"
            label="Tuning name"
            placeholder="Optional"
          />
        </>
      )}
      <OptionSheet
        visible={isSheetOpen}
        title="Tuning"
        options={filterTuningsByLayout(tunings, {
          count: stringCount,
          family,
        }).map(({ id, name, notes }) => ({
          value: id,
          label: name,
          subtitle: formatNotes(notes),
        }))}
        selectedValues={tuning ? [tuning.id] : []}
        emptyMessage="No saved tuning has this many strings."
        footer={
          <Button
            label="Custom tuning"
            icon="plus"
            variant="secondary"
            onPress={startCustomTuning}
          />
        }
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
