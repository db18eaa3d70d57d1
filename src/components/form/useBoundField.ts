import { useController, type FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from './fieldTypes';

type BoundField<Value> = {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
};

export const useBoundField = <Input extends FieldValues, Output, Value>({
  control,
  name,
}: Pick<
  BoundFieldProps<Input, Output, Value>,
  'control' | 'name'
>): BoundField<Value> => {
  const { field, fieldState } = useController({ control, name });

  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
    onBlur: field.onBlur,
  };
};
