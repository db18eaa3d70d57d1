import { useState, type ReactNode } from 'react';

import { FlatList, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { SearchField } from '@/components/controls/SearchField';
import { Badge } from '@/components/display/Badge';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { listInstrumentBadges } from '@/components/records/InstrumentBadges';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useInstrumentSearch } from '@/hooks/records/useInstrumentSearch';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { InstrumentFilter, InstrumentSummary } from '@/types/instruments';
import { DEFAULT_FILTER, DEFAULT_SORT } from '@/utils/instruments';
import { joinWithDots } from '@/utils/text';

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
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const search = useInstrumentSearch(
    { ...DEFAULT_FILTER, category, searchText },
    DEFAULT_SORT,
  );

  const openInstrumentEditor = () => {
    onClose();
    navigation.navigate('InstrumentEditor', { mode: 'create' });
  };

  const renderOption = ({ item }: { item: InstrumentSummary }) => {
    const [badge] = listInstrumentBadges(item, today);
    return (
      <ListRow
        role="radio"
        checked={item.id === selectedId}
        title={item.name}
        subtitle={joinWithDots([item.type.name, item.year, item.color])}
        leading={<InstrumentThumbnail instrument={item} width={40} />}
        trailing={
          <View style={styles.trailing}>
            {badge && <Badge {...badge} />}
            {item.id === selectedId && <Icon name="check" color="accent" />}
          </View>
        }
        onPress={() => {
          onSelect(item);
          onClose();
        }}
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
        {instruments => (
          <FlatList
            {...search.pagingProps}
            data={instruments}
            keyExtractor={instrument => instrument.id}
            renderItem={renderOption}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                icon={searchText === '' ? 'guitar-electric' : 'magnify'}
                title={searchText === '' ? 'No gear yet' : 'No matches'}
                message="Songs use the gear in your collection."
                secondaryAction={{
                  label: 'Add instrument',
                  onPress: openInstrumentEditor,
                }}
              />
            }
            style={styles.list}
            contentContainerStyle={styles.listContent}
          />
        )}
      </QueryContent>
    </>
  );
};

/** Lists owned gear. Its search runs only while the sheet is open. */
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
  trailing: { flexDirection: 'row', gap: spacing.sm },
});
