import type { ReactNode } from 'react';

import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '@/hooks/useFormatters';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the amount as typed; the form's schema parses it. */
export const MoneyField = <Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode => {
  const { currencySymbol } = useFormatters();

  return (
    <TextField
      prefix={currencySymbol}
      inputMode="decimal"
      autoCorrect={false}
      {...props}
    />
  );
};
