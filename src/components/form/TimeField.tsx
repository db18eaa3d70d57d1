import { useState, type ReactNode } from 'react';

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/store/ServicesContext';

import type { BoundFieldProps } from './fieldTypes';
import { SelectBox } from './SelectBox';
import { useBoundField } from './useBoundField';

const DEFAULT_TIME = '20:00';

// A fixed date, because today's daylight saving transition could shift the time.
const toLocalTime = (time: string): Date => parseISO(`2024-01-15T${time}`);

/** The value is a wall-clock time in `HH:mm` format. */
type TimeFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string | null
> & {
  /** Lets the user reset the value to null. */
  clearable?: boolean;
};

export const TimeField = <Input extends FieldValues, Output>({
  control,
  name,
  clearable = false,
  ...boxProps
}: TimeFieldProps<Input, Output>): ReactNode => {
  const { DatePicker } = useServices();
  const { formatTime } = useFormatters();
  const { value, error, onChange } = useBoundField<
    Input,
    Output,
    string | null
  >({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  const confirmTime = (date: Date) => {
    setIsOpen(false);
    onChange(lightFormat(date, 'HH:mm'));
  };

  return (
    <>
      <SelectBox
        {...boxProps}
        icon="clock-outline"
        valueLabel={value && formatTime(value)}
        placeholder={clearable ? 'Optional' : 'Choose'}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          title={boxProps.label}
          initialValue={toLocalTime(value ?? DEFAULT_TIME)}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
