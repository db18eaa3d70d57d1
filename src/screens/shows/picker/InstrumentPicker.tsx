import { useState, type ReactNode } from 'react';

import { FlatList, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { SearchField } from '@/components/controls/SearchField';
import { Divider } from '@/components/layout/Divider';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton } from '@/components/states/Skeleton';
import { useInstrumentSearch } from '@/hooks/records/useInstrumentSearch';
import { useRecentInstruments } from '@/hooks/shows/useSongs';
import { spacing } from '@/theme/theme';
import type { InstrumentFilter, InstrumentSummary } from '@/types/instruments';
import { DEFAULT_FILTER, SORT_BY_NAME } from '@/utils/instruments';

import { InstrumentOption } from './InstrumentOption';

const OPTION_HEIGHT = 66;

type InstrumentOptionsProps = {
  category?: InstrumentFilter['category'];
  selectedId?: string | null;
  onSelect: (instrument: InstrumentSummary) => void;
  onClose: () => void;
};

const InstrumentOptions = ({
  category = null,
  selectedId,
  onSelect,
  onClose,
}: InstrumentOptionsProps): ReactNode => {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const recentQuery = useRecentInstruments();
  const search = useInstrumentSearch(
    { ...DEFAULT_FILTER, category, searchText },
    SORT_BY_NAME,
  );
  const isFiltered = category !== null || searchText !== '';

  const openInstrumentEditor = () => {
    onClose();
    navigation.navigate('InstrumentEditor', { mode: 'create' });
  };

  const renderOption = (instrument: InstrumentSummary) => (
    <InstrumentOption
      key={instrument.id}
      instrument={instrument}
      selected={instrument.id === selectedId}
      onPress={() => {
        onSelect(instrument);
        onClose();
      }}
    />
  );

  const renderList = (
    matches: (InstrumentSummary | null)[],
    recent: InstrumentSummary[],
  ) => {
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={isFiltered ? undefined : 'guitar-electric'}
          title={isFiltered ? 'No matches' : 'No gear yet'}
          message="Songs use the gear in your collection."
          secondaryAction={{
            label: 'Add instrument',
            onPress: openInstrumentEditor,
          }}
        />
      );
    }
    const others = matches.filter(match =>
      recent.every(({ id }) => id !== match?.id),
    );
    return (
      <FlatList
        {...search.pagingProps}
        data={others}
        keyExtractor={(instrument, index) => instrument?.id ?? String(index)}
        renderItem={({ item }) =>
          item ? renderOption(item) : <Skeleton height={OPTION_HEIGHT} />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          recent.length > 0 ? (
            <View style={styles.recent}>
              <SectionHeader title="In recent songs" variant="label" />
              <RowGroup variant="plain">{recent.map(renderOption)}</RowGroup>
              {others.length > 0 && (
                <SectionHeader title="Other gear" variant="label" />
              )}
            </View>
          ) : null
        }
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    );
  };

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Search your gear"
      />
      <QueryContent query={search}>
        {matches => (
          <QueryContent query={recentQuery}>
            {recent => renderList(matches, isFiltered ? [] : recent)}
          </QueryContent>
        )}
      </QueryContent>
    </>
  );
};

/** Lists owned gear. Its queries run only while the sheet is open. */
export const InstrumentPicker = ({
  visible,
  title,
  ...optionsProps
}: Omit<SheetProps, 'onClosed'> & InstrumentOptionsProps): ReactNode => (
  <BottomSheet
    fullHeight
    scrollable={false}
    visible={visible}
    title={title}
    onClose={optionsProps.onClose}
  >
    <InstrumentOptions {...optionsProps} />
  </BottomSheet>
);

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  listContent: { paddingHorizontal: spacing.gutter },
  recent: { gap: spacing.xs, paddingBottom: spacing.xs },
});
