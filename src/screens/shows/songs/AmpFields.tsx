import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useFieldArray, useWatch } from 'react-hook-form';

import { IconButton } from '@/components/base/IconButton';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { TextField } from '@/components/form/TextField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { screenStyles } from '@/components/screen/screenStyles';
import type { SongFormControl } from '@/hooks/shows/useSongForm';
import { spacing } from '@/theme/theme';
import {
  COMMON_AMP_KEYS,
  listUnusedNames,
  MAX_ROW_COUNT,
} from '@/utils/shows/songForm';

type AmpFieldsProps = { control: SongFormControl };

export const AmpFields = ({ control }: AmpFieldsProps): ReactNode => {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'ampSettings',
  });
  const keys = useWatch({ control, name: 'ampSettings' }).map(row => row.key);
  const canAddRow = fields.length < MAX_ROW_COUNT;

  const addRow = (key: string) => append({ key, value: '' });

  return (
    <>
      <SectionHeader
        title="Amp"
        action={
          canAddRow
            ? { label: 'Add setting', icon: 'plus', onPress: () => addRow('') }
            : undefined
        }
      />
      {fields.map((field, index) => {
        const rowName = keys[index] || `Setting ${index + 1}`;
        return (
          <View key={field.id} style={styles.row}>
            <View style={screenStyles.fill}>
              <TextField
                labelHidden
                control={control}
                name={`ampSettings.${index}.key`}
                label={`Setting ${index + 1} name`}
                placeholder="Setting"
                autoFocus={field.key === ''}
              />
            </View>
            <View style={screenStyles.fill}>
              <TextField
                labelHidden
                control={control}
                name={`ampSettings.${index}.value`}
                label={`${rowName} value`}
                placeholder="Value"
                keyboardType="numbers-and-punctuation"
                autoFocus={field.key !== '' && field.value === ''}
              />
            </View>
            <IconButton
              icon="close"
              label={`Remove ${rowName}`}
              variant="plain"
              color="textMuted"
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      {canAddRow && (
        <ChipRow>
          {listUnusedNames(COMMON_AMP_KEYS, keys).map(key => (
            <Chip
              key={key}
              label={key}
              icon="plus"
              aria-label={`Add ${key}`}
              onPress={() => addRow(key)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
