import { useState, type ReactNode } from 'react';

import { useController } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { StepperField } from '@/components/form/StepperField';
import { TuningNotes } from '@/components/records/TuningNotes';
import { useTunings } from '@/hooks/records/useTunings';
import type { SongFormControl } from '@/hooks/shows/useSongForm';
import { MAX_CAPO_FRET } from '@/types/records/planning';
import type { StringLayout } from '@/types/tunings';
import { removeDuplicates } from '@/utils/collections';
import { formatCapo } from '@/utils/shows/setlist';
import { filterTuningsByLayout, formatNotes } from '@/utils/tunings';

import { CustomTuningSheet } from './CustomTuningSheet';

type StringFieldsProps = { control: SongFormControl; layout: StringLayout };

/** The tuning and capo of a stringed instrument. */
export const StringFields = ({
  control,
  layout,
}: StringFieldsProps): ReactNode => {
  const { data: tunings = [] } = useTunings();
  const { field } = useController({ control, name: 'tuningId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedTuning = tunings.find(tuning => tuning.id === field.value);
  // A saved tuning stays listed after a change to the instrument's string count.
  const listedTunings = removeDuplicates([
    ...filterTuningsByLayout(tunings, layout),
    ...(selectedTuning ? [selectedTuning] : []),
  ]);

  return (
    <>
      <FieldRow>
        <SelectField
          clearable
          control={control}
          name="tuningId"
          label="Tuning"
          placeholder="Not set"
          emptyMessage="No saved tuning has this many strings."
          footerAction={{
            label: 'Custom tuning',
            icon: 'plus',
            onPress: () => setIsSheetOpen(true),
          }}
          options={listedTunings.map(({ id, name, notes }) => ({
            value: id,
            label: name,
            subtitle: formatNotes(notes),
          }))}
        />
        <StepperField
          control={control}
          name="capo"
          label="Capo"
          min={0}
          max={MAX_CAPO_FRET}
          formatValue={formatCapo}
        />
      </FieldRow>
      {selectedTuning && (
        <TuningNotes
          notes={selectedTuning.notes}
          family={selectedTuning.family ?? layout.family}
        />
      )}
      <CustomTuningSheet
        visible={isSheetOpen}
        stringCount={layout.count}
        onCreated={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
