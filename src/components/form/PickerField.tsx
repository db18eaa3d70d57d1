import { useState, type ReactNode } from 'react';

import { Platform, StyleSheet, View } from 'react-native';

import { Picker } from '@react-native-picker/picker';
import type { FieldValues } from 'react-hook-form';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import type { Option } from '@/components/controls/option';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { useTheme } from '@/hooks/useTheme';

import { FieldFrame } from './FieldFrame';
import type { BoundFieldProps } from './fieldTypes';
import { SelectBox } from './SelectBox';
import { useBoundField } from './useBoundField';
import { useFieldStyles } from './useFieldStyles';

type PickerValue = string | number | null;

type PickerFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  PickerValue
> & {
  /** An optional field includes an option whose value is null. */
  options: readonly Option<PickerValue>[];
};

/** The platform's picker for a short list: a wheel in a sheet on iOS, otherwise a dropdown. */
export const PickerField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: PickerFieldProps<Input, Output>): ReactNode => {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const { value, error, onChange } = useBoundField<Input, Output, PickerValue>({
    control,
    name,
  });
  const [isActive, setIsActive] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label;
  const pickerLabel = `${label} picker`;
  const activatePicker = () => setIsActive(true);
  const deactivatePicker = () => setIsActive(false);

  // The native pickers convert values to strings, so the option is looked up by index.
  const pickerProps = {
    'aria-label': pickerLabel,
    accessibilityLabel: pickerLabel,
    selectedValue: String(value),
    onValueChange: (_: string, index: number) =>
      onChange(options[index]?.value ?? null),
    children: options.map(option => (
      <Picker.Item
        key={option.label}
        label={option.label}
        value={String(option.value)}
      />
    )),
  };

  if (Platform.OS === 'ios') {
    return (
      <>
        <SelectBox
          label={label}
          valueLabel={valueLabel}
          hint={hint}
          error={error}
          onPress={activatePicker}
        />
        <BottomSheet
          visible={isActive}
          title={label}
          headerAction={{ label: 'Done', onPress: deactivatePicker }}
          onClose={deactivatePicker}
        >
          <Picker {...pickerProps} itemStyle={{ color: colors.text }} />
        </BottomSheet>
      </>
    );
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isActive && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <View aria-hidden style={fieldStyles.content}>
          <Typography
            color={value === null ? 'textMuted' : 'text'}
            style={fieldStyles.value}
          >
            {valueLabel}
          </Typography>
          <Icon name="chevron-down" size={20} color="textMuted" />
        </View>
        <Picker
          {...pickerProps}
          mode="dropdown"
          onFocus={activatePicker}
          onBlur={deactivatePicker}
          style={[StyleSheet.absoluteFill, styles.transparentPicker]}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  transparentPicker: { width: '100%', height: '100%', opacity: 0 },
});
