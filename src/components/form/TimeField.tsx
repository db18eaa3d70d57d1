import { useState, type ReactNode } from 'react';

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/store/ServicesContext';

import type { BoundFieldProps } from './fieldTypes';
import { SelectBox } from './SelectBox';
import { useBoundField } from './useBoundField';

// A fixed date, because today's daylight saving transition could shift the time.
const toLocalTime = (time: string): Date => parseISO(`2024-01-15T${time}`);

/** The value is a wall-clock time in `HH:mm` format. */
export const TimeField = <Input extends FieldValues, Output>({
  control,
  name,
  ...boxProps
}: BoundFieldProps<Input, Output, string>): ReactNode => {
  const { DatePicker } = useServices();
  const { formatTime } = useFormatters();
  const { value, error, onChange } = useBoundField<Input, Output, string>({
    control,
    name,
  });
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
        valueLabel={formatTime(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          title={boxProps.label}
          initialValue={toLocalTime(value)}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
