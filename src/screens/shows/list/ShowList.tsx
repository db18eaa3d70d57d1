import { useRef, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { SectionHeader } from '@/components/layout/SectionHeader';
import { screenStyles } from '@/components/screen/screenStyles';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { spacing } from '@/theme/theme';
import type { ShowSchedule, ShowSummary } from '@/types/shows';
import { splitIntoChunks } from '@/utils/collections';

import { NextShowCard } from './NextShowCard';
import { ShowCard } from './ShowCard';

type Row = { key: string } & (
  | { kind: 'header'; title: string }
  | { kind: 'next'; show: ShowSummary }
  | { kind: 'shows'; shows: ShowSummary[] }
);

const buildRows = (
  { upcoming, past }: ShowSchedule,
  columnCount: number,
): Row[] => {
  const nextShow = upcoming.find(show => show.status === 'planned');
  const sections = [
    { title: 'Upcoming', shows: upcoming.filter(show => show !== nextShow) },
    { title: 'Past', shows: past },
  ].filter(section => section.shows.length > 0);

  const rows: Row[] = nextShow
    ? [{ kind: 'next', key: 'next', show: nextShow }]
    : [];
  for (const section of sections) {
    rows.push({ kind: 'header', key: section.title, title: section.title });
    for (const shows of splitIntoChunks(section.shows, columnCount)) {
      rows.push({
        kind: 'shows',
        key: shows.map(({ id }) => id).join(),
        shows,
      });
    }
  }
  return rows;
};

type ShowListProps = { schedule: ShowSchedule };

export const ShowList = ({ schedule }: ShowListProps): ReactNode => {
  const columnCount = useIsWideWindow() ? 2 : 1;
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  const renderRow = (row: Row) => {
    switch (row.kind) {
      case 'header':
        return <SectionHeader title={row.title} />;
      case 'next':
        return <NextShowCard show={row.show} />;
      case 'shows':
        return (
          <View style={styles.columns}>
            {row.shows.map((show, index) => (
              <View key={index} style={screenStyles.fill}>
                <ShowCard show={show} />
              </View>
            ))}
            {row.shows.length < columnCount && (
              <View style={screenStyles.fill} />
            )}
          </View>
        );
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={buildRows(schedule, columnCount)}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.md },
});
