import { useRef, useState, type ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonAction } from '@/components/base/Button';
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
  /** A button below the options. It runs after the sheet has closed, so that it can present another. */
  footerAction?: ButtonAction;
};

export const SelectField = <Input extends FieldValues, Output>({
  control,
  name,
  options,
  emptyMessage,
  clearable = false,
  footerAction,
  ...boxProps
}: SelectFieldProps<Input, Output>): ReactNode => {
  const { value, error, onChange } = useBoundField<
    Input,
    Output,
    string | null
  >({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isActionChosenRef = useRef(false);

  const chooseAction = () => {
    isActionChosenRef.current = true;
    setIsOpen(false);
  };

  const runChosenAction = () => {
    if (isActionChosenRef.current) {
      isActionChosenRef.current = false;
      footerAction?.onPress();
    }
  };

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
        footer={
          footerAction && (
            <Button
              {...footerAction}
              variant="secondary"
              onPress={chooseAction}
            />
          )
        }
        onClose={() => setIsOpen(false)}
        onClosed={runChosenAction}
      />
    </>
  );
};
