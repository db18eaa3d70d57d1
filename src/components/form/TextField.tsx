import type { ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from './fieldTypes';
import { LabeledInput, type LabeledInputProps } from './LabeledInput';
import { useBoundField } from './useBoundField';

export type TextFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string
> &
  Omit<LabeledInputProps, 'value' | 'error' | 'onChangeText' | 'onBlur'>;

export const TextField = <Input extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode => {
  const { value, error, onChange, onBlur } = useBoundField<
    Input,
    Output,
    string
  >({ control, name });

  return (
    <LabeledInput
      {...inputProps}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
};
