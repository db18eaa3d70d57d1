import type { ReactNode } from 'react';

import { View } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/base/IconButton';
import { LiveText } from '@/components/feedback/LiveText';

import { FieldFrame } from './FieldFrame';
import type { BoundFieldProps } from './fieldTypes';
import { useBoundField } from './useBoundField';
import { useFieldStyles } from './useFieldStyles';

type StepperFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  number
> & {
  min: number;
  max: number;
  formatValue?: (value: number) => string;
};

export const StepperField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  min,
  max,
  formatValue = String,
}: StepperFieldProps<Input, Output>): ReactNode => {
  const styles = useFieldStyles();
  const { value, error, onChange } = useBoundField<Input, Output, number>({
    control,
    name,
  });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        role="group"
        aria-label={label}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          variant="plain"
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <LiveText align="center" tabular style={styles.value}>
          {formatValue(value)}
        </LiveText>
        <IconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          variant="plain"
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
};
