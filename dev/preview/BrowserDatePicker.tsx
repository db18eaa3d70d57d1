import { type CSSProperties, type ReactElement, useRef } from 'react';

import { format, parse } from 'date-fns';

import { Button } from '@/components/base/Button';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme/theme';
import type { DatePickerProps } from '@/types/platform';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const createInputStyle = ({
  mode,
  colors,
  radius,
  spacing,
}: Theme): CSSProperties => ({
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radius.control,
  background: colors.surface,
  color: colors.text,
  colorScheme: mode,
  font: '16px Inter-Regular',
});

export const BrowserDatePicker = ({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement => {
  const theme = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const inputFormat = INPUT_FORMATS[mode];

  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, inputFormat) : undefined;

  const confirmValue = () => {
    if (inputRef.current?.reportValidity()) {
      onConfirm(parse(inputRef.current.value, inputFormat, initialValue));
    }
  };

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={format(initialValue, inputFormat)}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        style={createInputStyle(theme)}
      />
    </BottomSheet>
  );
};
