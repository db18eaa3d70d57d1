import { useState, type ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { useFieldArray, useWatch } from 'react-hook-form';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { useInstrumentSearch } from '@/hooks/records/useInstrumentSearch';
import type { SongFormControl } from '@/hooks/shows/useSongForm';
import { spacing } from '@/theme/theme';
import { DEFAULT_FILTER, SORT_BY_NAME } from '@/utils/instruments';
import { listUnusedNames, MAX_ROW_COUNT } from '@/utils/shows/songForm';

import { InstrumentPicker } from '../picker/InstrumentPicker';

import { EffectRow } from './EffectRow';

const MAX_CHIP_COUNT = 8;

type EffectFieldsProps = { control: SongFormControl };

export const EffectFields = ({ control }: EffectFieldsProps): ReactNode => {
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'effects',
  });
  const names = useWatch({ control, name: 'effects' }).map(row => row.name);
  const { data: pedals = [] } = useInstrumentSearch(
    { ...DEFAULT_FILTER, category: 'effects' },
    SORT_BY_NAME,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestions = listUnusedNames(
    pedals.flatMap(pedal => pedal?.model ?? []),
    names,
  );
  const canAddRow = fields.length < MAX_ROW_COUNT;

  const addRow = (name: string) => append({ name, settings: '' });

  return (
    <>
      <SectionHeader
        title="Effects"
        action={
          canAddRow
            ? { label: 'Add effect', icon: 'plus', onPress: () => addRow('') }
            : undefined
        }
      />
      {fields.length > 0 && (
        <ReorderableList
          scrollEnabled={false}
          items={fields}
          getKey={field => field.id}
          renderItem={({ item, index, isDragging, dragProps }) => (
            <EffectRow
              control={control}
              index={index}
              effectName={names[index] ?? item.name}
              isDragging={isDragging}
              dragProps={dragProps}
              onRemove={() => remove(index)}
            />
          )}
          onReorder={(_items, { fromIndex, toIndex }) =>
            move(fromIndex, toIndex)
          }
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
      {canAddRow && suggestions.length > 0 && (
        <ChipRow>
          {pedals.length > MAX_CHIP_COUNT && (
            <Chip
              label="All pedals"
              icon="magnify"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          {suggestions.slice(0, MAX_CHIP_COUNT).map(name => (
            <Chip
              key={name}
              label={name}
              icon="plus"
              aria-label={`Add ${name}`}
              onPress={() => addRow(name)}
            />
          ))}
        </ChipRow>
      )}
      <InstrumentPicker
        visible={isPickerOpen}
        title="Your pedals"
        category="effects"
        onSelect={pedal => addRow(pedal.model)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

// The list extends into the gutters, so that it does not clip a row enlarged by a drag.
const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs },
  listContent: { paddingHorizontal: spacing.gutter },
});
