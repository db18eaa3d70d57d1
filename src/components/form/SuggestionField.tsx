import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { matchesSearchText } from '@/utils/searchText';

import { TextField, type TextFieldProps } from './TextField';
import { useBoundField } from './useBoundField';

const MAX_CHIP_COUNT = 12;

type SuggestionFieldProps<Input extends FieldValues, Output> = TextFieldProps<
  Input,
  Output
> & { suggestions: readonly string[] };

export const SuggestionField = <Input extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestionFieldProps<Input, Output>): ReactNode => {
  const { value, onChange } = useBoundField<Input, Output, string>(fieldProps);
  const matches = [...new Set(suggestions)]
    .filter(
      suggestion =>
        suggestion !== value && matchesSearchText(suggestion, value),
    )
    .slice(0, MAX_CHIP_COUNT);

  return (
    <TextField
      {...fieldProps}
      accessory={
        matches.length > 0 && (
          <View style={styles.chips}>
            <ChipRow>
              {matches.map(suggestion => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  onPress={() => onChange(suggestion)}
                />
              ))}
            </ChipRow>
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({ chips: { paddingTop: 2 } });
