import { useState, type ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { OptionSheet, type SheetOption } from '@/components/sheets/OptionSheet';

import type { BoundFieldProps } from './fieldTypes';
import { SelectBox } from './SelectBox';
import { useBoundField } from './useBoundField';

type SelectFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string | null
> & {
  options: readonly SheetOption<string>[];
  placeholder?: string;
  emptyMessage?: string;
  /** Lets the user reset the value to null. */
  clearable?: boolean;
};

export const SelectField = <Input extends FieldValues, Output>({
  control,
  name,
  options,
  emptyMessage,
  clearable = false,
  ...boxProps
}: SelectFieldProps<Input, Output>): ReactNode => {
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
        valueLabel={options.find(option => option.value === value)?.label}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={boxProps.label}
        options={options}
        emptyMessage={emptyMessage}
        selectedValues={value === null ? [] : [value]}
        onSelect={onChange}
        onClear={clearable ? () => onChange(null) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
