import { useRef, useState, type ReactNode } from 'react';

import { FlatList, StyleSheet } from 'react-native';

import { SearchField } from '@/components/controls/SearchField';
import { CardRow } from '@/components/layout/CardRow';
import { EmptyState } from '@/components/states/EmptyState';
import { spacing } from '@/theme/theme';
import { matchesSearchText } from '@/utils/searchText';

const MAX_ITEM_COUNT_WITHOUT_SEARCH = 8;

type SearchableListProps<Item> = {
  items: Item[];
  searchPlaceholder: string;
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
};

/** A virtualized list that looks like a `RowGroup`. */
export const SearchableList = <Item,>({
  items,
  searchPlaceholder,
  getKey,
  getSearchText,
  renderRow,
}: SearchableListProps<Item>): ReactNode => {
  const listRef = useRef<FlatList<Item>>(null);
  const [searchText, setSearchText] = useState('');
  const matches =
    searchText === ''
      ? items
      : items.filter(item =>
          matchesSearchText(getSearchText(item), searchText),
        );

  const changeSearchText = (text: string) => {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <>
      {(items.length > MAX_ITEM_COUNT_WITHOUT_SEARCH || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={changeSearchText}
          placeholder={searchPlaceholder}
          style={styles.searchField}
        />
      )}
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <CardRow
            startsCard={index === 0}
            endsCard={index === matches.length - 1}
          >
            {renderRow(item)}
          </CardRow>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No matches"
            message="Check the spelling, or try fewer words."
          />
        }
        initialNumToRender={16}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
