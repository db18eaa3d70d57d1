import type { ReactNode } from 'react';

import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { EditorSectionProps } from '@/hooks/editor/useInstrumentForm';

export const GuitarSpecsSection = ({
  form: { control },
}: EditorSectionProps): ReactNode => {
  const hasGuitarSpecs = useWatch({ control, name: 'hasGuitarSpecs' });
  if (!hasGuitarSpecs) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Guitar specs" />
      <FieldRow>
        <TextField
          control={control}
          name="guitarSpecs.scaleLengthInches"
          label="Scale length"
          placeholder="e.g. 25.5"
          suffix="in"
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="guitarSpecs.stringCount"
          label="Strings"
          inputMode="numeric"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="guitarSpecs.fretCount"
          label="Frets"
          placeholder="e.g. 22"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="guitarSpecs.pickupConfiguration"
          label="Pickups"
          placeholder="e.g. HSS"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        control={control}
        name="guitarSpecs.bodyWood"
        label="Body wood"
        placeholder="e.g. Alder"
      />
      <TextField
        control={control}
        name="guitarSpecs.neck"
        label="Neck"
        placeholder="e.g. Maple, rosewood board"
      />
    </>
  );
};
