import { useState, type ReactNode } from 'react';

import { useController, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { SelectBox } from '@/components/form/SelectBox';
import { SelectField } from '@/components/form/SelectField';
import { StepperField } from '@/components/form/StepperField';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { TuningNotes } from '@/components/records/TuningNotes';
import { useInstrument } from '@/hooks/records/useInstrument';
import { useTunings } from '@/hooks/records/useTunings';
import type { SongFormControl } from '@/hooks/shows/useSongForm';
import type { InstrumentSummary } from '@/types/instruments';
import { MAX_CAPO_FRET } from '@/types/records/planning';
import type { StringLayout } from '@/types/tunings';
import { removeDuplicates } from '@/utils/collections';
import { REMOVED_INSTRUMENT_LABEL } from '@/utils/shows/instrumentLabels';
import { formatCapo } from '@/utils/shows/setlist';
import {
  filterTuningsByLayout,
  formatNotes,
  getStringLayout,
} from '@/utils/tunings';

import { InstrumentPicker } from '../picker/InstrumentPicker';

type StringFieldsProps = { control: SongFormControl; layout: StringLayout };

const StringFields = ({ control, layout }: StringFieldsProps): ReactNode => {
  const { data: tunings = [] } = useTunings();
  const tuningId = useWatch({ control, name: 'tuningId' });
  const selectedTuning = tunings.find(tuning => tuning.id === tuningId);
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
          emptyMessage="No tuning has this many strings. Create one in the instrument’s Strings tab."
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
    </>
  );
};

type InstrumentFieldsProps = {
  control: SongFormControl;
  onSelect: (instrument: InstrumentSummary) => void;
};

/** The instrument and, if it has strings, its tuning and capo. */
export const InstrumentFields = ({
  control,
  onSelect,
}: InstrumentFieldsProps): ReactNode => {
  const { field, fieldState } = useController({
    control,
    name: 'instrumentId',
  });
  const { data: instrument } = useInstrument(field.value ?? '');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isRemoved = field.value !== null && instrument === null;
  const layout = instrument && getStringLayout(instrument);

  return (
    <>
      <SelectBox
        label="Instrument"
        valueLabel={isRemoved ? REMOVED_INSTRUMENT_LABEL : instrument?.name}
        hint={isRemoved ? 'Choose another instrument for this song' : undefined}
        error={fieldState.error?.message}
        leading={
          instrument && (
            <InstrumentThumbnail instrument={instrument} width={32} />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {layout && <StringFields control={control} layout={layout} />}
      <InstrumentPicker
        visible={isPickerOpen}
        title="Instrument"
        selectedId={field.value}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};
