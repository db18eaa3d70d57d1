import { useState, type ReactNode } from 'react';

import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { CheckboxIndicator } from '@/components/controls/Checkbox';
import type { Option } from '@/components/controls/option';
import { SearchField } from '@/components/controls/SearchField';
import { AddRow } from '@/components/layout/AddRow';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { spacing } from '@/theme/theme';
import { matchesSearchText } from '@/utils/searchText';

import { listAddableNames } from './addableNames';
import { BottomSheet, type SheetProps } from './BottomSheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export type SheetOption<Value> = Option<Value> & {
  subtitle?: string;
  leading?: ReactNode;
};

type OptionSheetProps<Value> = SheetProps & {
  options: readonly SheetOption<Value>[];
  selectedValues: readonly Value[];
  /** Receives the pressed value. With `multiple`, the caller toggles it. */
  onSelect: (value: Value) => void;
  multiple?: boolean;
  onClear?: () => void;
  /** Offers to add the search text, and any matching `suggestions`, as a new option. */
  onAdd?: (name: string) => void;
  suggestions?: readonly string[];
  searchPlaceholder?: string;
  maxLength?: number;
  emptyMessage?: string;
  footer?: ReactNode;
};

export const OptionSheet = <Value extends string | number>({
  options,
  selectedValues,
  onSelect,
  multiple = false,
  onClear,
  onAdd,
  suggestions = [],
  searchPlaceholder = onAdd ? 'Search or add' : 'Search',
  maxLength,
  emptyMessage = onAdd
    ? 'Type a name to add the first one.'
    : 'Nothing to choose from yet.',
  footer,
  onClosed,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode => {
  const [query, setQuery] = useState('');
  const isSearchable =
    onAdd !== undefined || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const matchingOptions =
    query === ''
      ? options
      : options.filter(({ label, subtitle = '' }) =>
          matchesSearchText(`${label} ${subtitle}`, query),
        );
  const addableNames = onAdd
    ? listAddableNames(
        query,
        suggestions,
        options.map(option => option.label),
      )
    : [];

  const closeUnlessMultiple = () => {
    if (!multiple) {
      sheetProps.onClose();
    }
  };

  const clearSelection = () => {
    onClear?.();
    closeUnlessMultiple();
  };

  const renderOption = ({ item }: { item: SheetOption<Value> }) => {
    const isSelected = selectedValues.includes(item.value);
    return (
      <ListRow
        role={multiple ? 'checkbox' : 'radio'}
        checked={isSelected}
        title={item.label}
        subtitle={item.subtitle}
        leading={item.leading}
        trailing={
          multiple ? (
            <CheckboxIndicator checked={isSelected} />
          ) : (
            isSelected && <Icon name="check" color="accent" />
          )
        }
        onPress={() => {
          onSelect(item.value);
          closeUnlessMultiple();
        }}
      />
    );
  };

  const renderAddRow = (name: string) => (
    <AddRow
      key={name}
      title={`Add “${name}”`}

      onPress={() => {
        onAdd?.(name);
        setQuery('');
        closeUnlessMultiple();
      }}
    />
  );

  return (
    <BottomSheet
      {...sheetProps}
      scrollable={false}
      fullHeight={isSearchable}
      headerAction={
        onClear && selectedValues.length > 0
          ? { label: 'Clear', onPress: clearSelection }
          : undefined
      }
      footer={
        footer ??
        (multiple && <Button label="Done" onPress={sheetProps.onClose} />)
      }
      onClosed={() => {
        setQuery('');
        onClosed?.();
      }}
    >
      {isSearchable && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={searchPlaceholder}
          maxLength={maxLength}
        />
      )}
      {matchingOptions.length === 0 && addableNames.length === 0 && (
        <Typography
          color="textMuted"
          align="center"
          style={styles.emptyMessage}
        >
          {options.length === 0 ? emptyMessage : 'No matches'}
        </Typography>
      )}
      <FlatList
        data={matchingOptions}
        renderItem={renderOption}
        keyExtractor={option => String(option.value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListFooterComponent={<View>{addableNames.map(renderAddRow)}</View>}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: spacing.xl },
  list: { marginHorizontal: -spacing.gutter },
  listContent: { paddingHorizontal: spacing.gutter },
});
