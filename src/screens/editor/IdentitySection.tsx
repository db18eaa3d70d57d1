import type { ReactNode } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { LabelField } from '@/components/records/LabelField';
import { TypeField } from '@/components/records/TypeField';
import type { EditorSectionProps } from '@/hooks/editor/useInstrumentForm';
import type { InstrumentType } from '@/types/instruments';

const getDefaultStringCount = (type: InstrumentType | null): string =>
  type?.isGuitarLike && type.strings ? String(type.strings.defaultCount) : '';

export const IdentitySection = ({
  form: { control, getValues, setValue },
}: EditorSectionProps): ReactNode => {
  // The string count follows the type until the user enters another one.
  const applyType = (
    type: InstrumentType,
    previousType: InstrumentType | null,
  ) => {
    const stringCount = getValues('guitarSpecs.stringCount');
    if (['', getDefaultStringCount(previousType)].includes(stringCount)) {
      setValue('guitarSpecs.stringCount', getDefaultStringCount(type));
    }
    setValue('hasGuitarSpecs', type.isGuitarLike);
  };

  return (
    <>
      <TypeField
        control={control}
        name="typeId"
        label="Type"
        onSelect={applyType}
      />
      <FieldRow>
        <LabelField
          control={control}
          name="brandName"
          label="Brand"
          entity="brand"
        />
        <TextField
          control={control}
          name="model"
          label="Model"
          placeholder="Required"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="year"
          label="Year"
          placeholder="Optional"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="serial"
          label="Serial number"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
    </>
  );
};
