import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { Typography } from '@/components/base/Typography';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { IncompleteItem, ReportField } from '@/types/report';

/** Such as `No serial, photo or value`. */
const describeEmptyFields = (fields: ReportField[]): string =>
  fields.length > 1
    ? `No ${fields.slice(0, -1).join(', ')} or ${fields.at(-1)}`
    : `No ${fields[0]}`;

const IncompleteItemRow = ({
  item,
  emptyFields,
}: IncompleteItem): ReactNode => {
  const navigation = useNavigation();
  return (
    <ListRow
      strong
      leading={<InstrumentThumbnail instrument={item} width={40} />}
      title={item.name}
      subtitle={describeEmptyFields(emptyFields)}
      onPress={() =>
        navigation.navigate('InstrumentEditor', {
          mode: 'edit',
          instrumentId: item.id,
        })
      }
    />
  );
};

const renderRow = ({ item }: { item: IncompleteItem }) => (
  <IncompleteItemRow {...item} />
);

type IncompleteItemListProps = {
  incompleteItems: IncompleteItem[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
};

export const IncompleteItemList = ({
  incompleteItems,
  children,
}: IncompleteItemListProps): ReactNode => {
  const { formatCount } = useFormatters();

  return (
    <FlashList
      data={incompleteItems}
      keyExtractor={({ item }) => item.id}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {incompleteItems.length > 0 && (
            <>
              <SectionHeader
                title={`${formatCount(incompleteItems.length, 'item')} to complete`}
              />
              <Typography variant="small" color="textMuted">
                Insurers ask for a serial, a photo and a value. Add them now, or
                make the report as it is.
              </Typography>
            </>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingVertical: spacing.xs },
});
