import { useState, type ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import type { BoundFieldProps } from '@/components/form/fieldTypes';
import { SelectBox } from '@/components/form/SelectBox';
import { useBoundField } from '@/components/form/useBoundField';
import { useInstrumentTypes } from '@/hooks/records/useInstrumentTypes';
import { radius, spacing } from '@/theme/theme';
import type { InstrumentType } from '@/types/instruments';
import { findType } from '@/utils/editor/typeSearch';

import { TypeImage } from './TypeImage';
import { TypePicker } from './TypePicker';

type TypeFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string | null
> & {
  /** Lets the user reset the value to null. */
  clearable?: boolean;
  onSelect?: (
    type: InstrumentType,
    previousType: InstrumentType | null,
  ) => void;
};

/** Holds the id of an instrument type. */
export const TypeField = <Input extends FieldValues, Output>({
  control,
  name,
  clearable = false,
  onSelect,
  ...boxProps
}: TypeFieldProps<Input, Output>): ReactNode => {
  const { value, error, onChange } = useBoundField<
    Input,
    Output,
    string | null
  >({ control, name });
  const { data: types } = useInstrumentTypes();
  const [isOpen, setIsOpen] = useState(false);
  const selectedType = types ? findType(types, value) : null;

  const selectType = (type: InstrumentType) => {
    onChange(type.id);
    onSelect?.(type, selectedType);
  };

  return (
    <>
      <SelectBox
        {...boxProps}
        icon="chevron-right"
        valueLabel={selectedType?.name}
        placeholder={clearable ? 'Optional' : 'Choose'}
        error={error}
        leading={
          selectedType && (
            <TypeImage type={selectedType} iconSize={20} style={styles.image} />
          )
        }
        onPress={() => setIsOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      <TypePicker
        visible={isOpen}
        selectedTypeId={value}
        onSelect={selectType}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  image: {
    width: 34,
    height: 34,
    marginLeft: -spacing.xs,
    borderRadius: radius.small,
  },
});
