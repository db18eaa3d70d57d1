import { type ReactElement, useState } from 'react';

import { StyleSheet } from 'react-native';

import DateTimePicker from '@react-native-community/datetimepicker';

import { Button } from '@/components/base/Button';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/types/platform';

/** The iOS implementation. It calls back after the sheet has closed, since that unmounts it. */
export const DatePicker = ({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement => {
  const theme = useTheme();
  const [value, setValue] = useState(initialValue);
  const [isOpen, setIsOpen] = useState(true);
  const [isConfirmed, setIsConfirmed] = useState(false);

  const confirmValue = () => {
    setIsConfirmed(true);
    setIsOpen(false);
  };

  return (
    <BottomSheet
      visible={isOpen}
      title={title}
      onClose={() => setIsOpen(false)}
      onClosed={() => (isConfirmed ? onConfirm(value) : onCancel())}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        themeVariant={theme.mode}
        accentColor={theme.colors.accent}
        style={styles.picker}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
