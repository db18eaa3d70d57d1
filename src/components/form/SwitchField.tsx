import type { ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { SwitchRow } from '@/components/controls/SwitchRow';

import type { BoundFieldProps } from './fieldTypes';
import { useBoundField } from './useBoundField';

export const SwitchField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Input, Output, boolean>): ReactNode => {
  const { value, onChange } = useBoundField<Input, Output, boolean>({
    control,
    name,
  });

  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={value}
      onChange={onChange}
    />
  );
};
