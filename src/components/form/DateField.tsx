import { useState, type ReactNode } from 'react';

import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/store/ServicesContext';
import { toCalendarDate, toLocalDate } from '@/utils/dates';

import type { BoundFieldProps } from './fieldTypes';
import { SelectBox } from './SelectBox';
import { useBoundField } from './useBoundField';

/** The value and both limits are `YYYY-MM-DD` calendar dates. */
type DateFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string | null
> & {
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
  /** Lets the user reset the value to null. */
  clearable?: boolean;
};

export const DateField = <Input extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  clearable = false,
  placeholder = clearable ? 'Optional' : 'Choose',
  ...boxProps
}: DateFieldProps<Input, Output>): ReactNode => {
  const { DatePicker, clock } = useServices();
  const { formatDate } = useFormatters();
  const { value, error, onChange } = useBoundField<
    Input,
    Output,
    string | null
  >({ control, name });
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const minimum = minimumDate ? toLocalDate(minimumDate) : undefined;
  const maximum = maximumDate ? toLocalDate(maximumDate) : undefined;

  const openPicker = () => {
    const date = value ? toLocalDate(value) : new Date(clock.now());
    const notBeforeMinimum = max([date, minimum ?? date]);
    setPickerDate(min([notBeforeMinimum, maximum ?? notBeforeMinimum]));
  };

  const confirmDate = (date: Date) => {
    setPickerDate(null);
    onChange(toCalendarDate(date));
  };

  return (
    <>
      <SelectBox
        {...boxProps}
        icon="calendar-blank-outline"
        valueLabel={value && formatDate(value)}
        placeholder={placeholder}
        error={error}
        onPress={openPicker}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {pickerDate && (
        <DatePicker
          mode="date"
          title={boxProps.label}
          initialValue={pickerDate}
          minimumDate={minimum}
          maximumDate={maximum}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
};
