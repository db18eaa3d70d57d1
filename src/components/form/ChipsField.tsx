import type { ReactNode } from 'react';

import { View } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import type { IconName } from '@/components/base/Icon';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import type { Option } from '@/components/controls/option';

import { FieldFrame } from './FieldFrame';
import type { BoundFieldProps } from './fieldTypes';
import { useBoundField } from './useBoundField';

type ChipValue = string | number | null;

type ChipsFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  ChipValue
> & {
  options: readonly (Option<ChipValue> & { icon?: IconName })[];
};

export const ChipsField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChipsFieldProps<Input, Output>): ReactNode => {
  const { value, error, onChange } = useBoundField<Input, Output, ChipValue>({
    control,
    name,
  });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow wrap>
          {options.map(option => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
};
