import { useState, type ReactElement, type ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { FlashList } from '@shopify/flash-list';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { CardRow } from '@/components/layout/CardRow';
import { ListRow } from '@/components/layout/ListRow';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/theme';
import { joinWithCommas } from '@/utils/text';

const TITLE_ROW_INDEX = -1;

export type Section = {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  iconColor?: ColorName;
  isExpandedByDefault: boolean;
  rowCount: number;
  renderRow: (rowIndex: number) => ReactNode;
};

type Entry = { section: Section; rowIndex: number; isLast: boolean };

/** Returns the members of a `Section` that show `rows`. */
export const bindRows = <Row,>(
  rows: Row[],
  renderRow: (row: Row) => ReactNode,
): Pick<Section, 'rowCount' | 'renderRow'> => ({
  rowCount: rows.length,
  renderRow: rowIndex => {
    const row = rows[rowIndex];
    return row === undefined ? null : renderRow(row);
  },
});

type SectionCardListProps = { header: ReactElement; sections: Section[] };

/** Draws each non-empty section as a collapsible card, all in one virtualized list. */
export const SectionCardList = ({
  header,
  sections,
}: SectionCardListProps): ReactNode => {
  const [expansionByKey, setExpansionByKey] = useState<Record<string, boolean>>(
    {},
  );

  const isExpanded = (section: Section) =>
    expansionByKey[section.key] ?? section.isExpandedByDefault;

  const entries = sections
    .filter(section => section.rowCount > 0)
    .flatMap(section => {
      const rowCount = isExpanded(section) ? section.rowCount : 0;
      return Array.from({ length: rowCount + 1 }, (_, index): Entry => ({
        section,
        rowIndex: TITLE_ROW_INDEX + index,
        isLast: index === rowCount,
      }));
    });

  const renderTitle = (section: Section) => (
    <Touchable
      aria-label={joinWithCommas([section.title, section.subtitle])}
      aria-expanded={isExpanded(section)}
      onPress={() =>
        setExpansionByKey({
          ...expansionByKey,
          [section.key]: !isExpanded(section),
        })
      }
    >
      <ListRow
        strong
        title={section.title}
        subtitle={section.subtitle}
        icon={section.icon}
        iconColor={section.iconColor}
        trailing={
          <Icon
            name={isExpanded(section) ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="textMuted"
          />
        }
      />
    </Touchable>
  );

  const renderEntry = ({ section, rowIndex, isLast }: Entry) => {
    const isTitle = rowIndex === TITLE_ROW_INDEX;
    return (
      <CardRow
        startsCard={isTitle}
        endsCard={isLast}
        style={isLast && styles.lastRow}
      >
        {isTitle ? renderTitle(section) : section.renderRow(rowIndex)}
      </CardRow>
    );
  };

  return (
    <FlashList
      data={entries}
      keyExtractor={({ section, rowIndex }) => `${section.key} ${rowIndex}`}
      getItemType={({ section, rowIndex }) =>
        rowIndex === TITLE_ROW_INDEX ? 'title' : section.key
      }
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  lastRow: { marginBottom: spacing.md },
});
