import { useState, type ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import type { UseQueryResult } from '@tanstack/react-query';

import { Icon, type IconName } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { ListRow } from '@/components/layout/ListRow';
import { StackScreen } from '@/components/screen/StackScreen';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import { useRunAction } from '@/hooks/useRunAction';
import { spacing } from '@/theme/theme';
import type { InstrumentFilter } from '@/types/instruments';
import type { WithUsage } from '@/types/settings';
import { formatUsage } from '@/utils/settings/usage';

import { SearchableList } from '../SearchableList';

type ManagerLayoutProps<Item> = {
  title: string;
  /** Lowercase and singular, such as `brand`. */
  noun: string;
  icon: IconName;
  emptyMessage: string;
  editLabel: string;
  query: UseQueryResult<Item[]>;
  getFilter: (item: Item) => Partial<InstrumentFilter>;
  onAdd: () => void;
  onEdit: (item: Item) => void;
  onDelete: (item: Item) => Promise<void>;
};

export const ManagerLayout = <
  Item extends WithUsage<{ id: string; name: string }>,
>({
  title,
  noun,
  icon,
  emptyMessage,
  editLabel,
  query,
  getFilter,
  onAdd,
  onEdit,
  onDelete,
}: ManagerLayoutProps<Item>): ReactNode => {
  const formatters = useFormatters();
  const openCollection = useOpenCollection();
  const runAction = useRunAction();
  const [menuItem, setMenuItem] = useState<Item | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const listActions = (item: Item): SheetAction[] => [
    { label: editLabel, icon: 'pencil-outline', onPress: () => onEdit(item) },
    {
      label: 'Show in Collection',
      icon: 'view-grid-outline',
      disabled: item.instrumentCount === 0,
      onPress: () => openCollection({ ...getFilter(item), status: 'all' }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => runAction(() => onDelete(item)),
    },
  ];

  const renderRow = (item: Item) => (
    <ListRow
      title={item.name}
      subtitle={formatUsage(item, formatters)}
      trailing={<Icon name="dots-horizontal" size={20} color="textMuted" />}
      chevron={false}
      onPress={() => {
        setMenuItem(item);
        setIsMenuVisible(true);
      }}
    />
  );

  return (
    <StackScreen
      title={title}
      scrollable={false}
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          label={`Add ${noun}`}
          onPress={onAdd}
        />
      }
    >
      <QueryContent
        query={query}
        skeleton={<SkeletonList rowHeight={56} style={styles.skeleton} />}
      >
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon={icon}
              title={`No ${noun}s yet`}
              message={emptyMessage}
              action={{ label: `Add a ${noun}`, onPress: onAdd }}
            />
          ) : (
            <SearchableList
              items={items}
              searchPlaceholder={`Search ${noun}s`}
              getKey={item => item.id}
              getSearchText={item => item.name}
              renderRow={renderRow}
            />
          )
        }
      </QueryContent>
      <ActionSheet
        visible={isMenuVisible}
        title={menuItem?.name ?? ''}
        actions={menuItem ? listActions(menuItem) : []}
        onClose={() => setIsMenuVisible(false)}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
