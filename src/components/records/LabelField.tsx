import { useState, type ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '@/components/form/fieldTypes';
import { SelectBox } from '@/components/form/SelectBox';
import { useBoundField } from '@/components/form/useBoundField';

import { LabelSheet } from './LabelSheet';

type LabelFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string | null
> & { entity: 'brand' | 'location' };

/** Holds a name, which the form's save resolves to a record. */
export const LabelField = <Input extends FieldValues, Output>({
  control,
  name,
  entity,
  ...boxProps
}: LabelFieldProps<Input, Output>): ReactNode => {
  const { value, error, onChange } = useBoundField<
    Input,
    Output,
    string | null
  >({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectBox
        {...boxProps}
        valueLabel={value}
        placeholder="Optional"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <LabelSheet
        visible={isOpen}
        title={boxProps.label}
        entity={entity}
        selectedNames={value === null ? [] : [value]}
        onSelect={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
