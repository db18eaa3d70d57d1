import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field of type `Value` in a form whose schema parses `Input` into `Output`. */
export type BoundFieldProps<Input extends FieldValues, Output, Value> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  hint?: string;
};
