import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';

import { Icon } from '@/components/base/Icon';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { spacing } from '@/theme/theme';
import type { Song } from '@/types/shows';
import { describeSongGear, describeSongSound } from '@/utils/shows/setlist';

const THUMBNAIL_WIDTH = 40;

type SongListProps = {
  query: UseQueryResult<Song[]>;
  searchText: string;
  /** Displayed when the source has no songs at all. */
  emptyState: ReactElement;
  getRowProps: (song: Song) => Partial<ComponentProps<typeof ListRow>>;
};

export const SongList = ({
  query,
  searchText,
  emptyState,
  getRowProps,
}: SongListProps): ReactNode => {
  const renderRow = ({ item: song }: { item: Song }) => (
    <ListRow
      strong
      title={song.songTitle}
      subtitle={`${describeSongGear(song)}\n${describeSongSound(song)}`.trim()}
      leading={
        song.instrument ? (
          <InstrumentThumbnail
            instrument={song.instrument}
            width={THUMBNAIL_WIDTH}
          />
        ) : (
          <View style={styles.removedIcon}>
            <Icon name="alert-outline" color="warning" />
          </View>
        )
      }
      {...getRowProps(song)}
    />
  );

  const isUnfiltered = searchText.trim() === '';
  const emptyContent = isUnfiltered ? (
    emptyState
  ) : (
    <EmptyState
      icon="magnify"
      title="No matches"
      message="Try another part of the title."
    />
  );

  return (
    <QueryContent
      query={query}
      skeleton={<SkeletonList style={styles.content} />}
    >
      {songs => (
        <FlashList
          data={songs}
          keyExtractor={song => song.id}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={query.isPlaceholderData ? null : emptyContent}
          contentContainerStyle={[
            styles.content,
            isUnfiltered && styles.fullHeight,
          ]}
        />
      )}
    </QueryContent>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  fullHeight: { flexGrow: 1 },
  removedIcon: { width: THUMBNAIL_WIDTH, alignItems: 'center' },
});
