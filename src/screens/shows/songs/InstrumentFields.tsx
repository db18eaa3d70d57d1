import { useState, type ReactNode } from 'react';

import { useController } from 'react-hook-form';

import { SelectBox } from '@/components/form/SelectBox';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useInstrument } from '@/hooks/records/useInstrument';
import type { SongFormControl } from '@/hooks/shows/useSongForm';
import type { InstrumentSummary } from '@/types/instruments';
import { REMOVED_INSTRUMENT_LABEL } from '@/utils/shows/instrumentLabels';
import { getStringLayout } from '@/utils/tunings';

import { InstrumentPicker } from '../picker/InstrumentPicker';

import { StringFields } from './StringFields';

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
