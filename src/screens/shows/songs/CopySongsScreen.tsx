import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { CheckboxIndicator } from '@/components/controls/Checkbox';
import { SearchField } from '@/components/controls/SearchField';
import { Badge } from '@/components/display/Badge';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { useShowPlan } from '@/hooks/shows/useShows';
import { useCopySongs, useSongSearch } from '@/hooks/shows/useSongs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';
import type { Song, SongSource } from '@/types/shows';
import { getNameKey } from '@/utils/searchText';

import { SongList } from './SongList';
import { SourceChips } from './SourceChips';

export const CopySongsScreen = ({
  navigation,
  route,
}: StackRouteProps<'CopySongs'>): ReactNode => {
  const { showId } = route.params;
  const { formatCount } = useFormatters();
  const showToast = useToast();
  const copySongs = useCopySongs(showId);
  const { isRunning, runAction } = useExclusiveAction();
  const [source, setSource] = useState<SongSource>({
    kind: 'all',
    excludedShowId: showId,
  });
  const [searchText, setSearchText] = useState('');
  // The insertion order of the set becomes the order in the setlist.
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const songsQuery = useSongSearch(source, searchText);
  const { data: plan } = useShowPlan(showId);

  const listedIds = songsQuery.data?.map(song => song.id) ?? [];
  const areAllSelected = listedIds.every(id => selectedIds.has(id));
  const selectionText = formatCount(selectedIds.size, 'song');
  const setlistTitles = new Set(
    plan?.songs.map(song => getNameKey(song.songTitle)),
  );

  const updateSelection = (ids: string[], isSelected: boolean) => {
    const nextIds = new Set(selectedIds);
    ids.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    setSelectedIds(nextIds);
  };

  const copySelection = async () => {
    await copySongs([...selectedIds]);
    showToast({ message: `${selectionText} added` });
    // The user can close the screen during the write.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const getRowProps = (song: Song) => {
    const isSelected = selectedIds.has(song.id);
    return {
      role: 'checkbox' as const,
      checked: isSelected,
      onPress: () => updateSelection([song.id], !isSelected),
      trailing: (
        <>
          {setlistTitles.has(getNameKey(song.songTitle)) && (
            <Badge label="In set" style={styles.badge} />
          )}
          <CheckboxIndicator checked={isSelected} />
        </>
      ),
    };
  };

  return (
    <StackScreen
      title="Copy songs"
      leading="close"
      scrollable={false}
      actions={
        listedIds.length > 0 && (
          <Button
            variant="text"
            label={areAllSelected ? 'Clear' : 'Select all'}
            onPress={() => updateSelection(listedIds, !areAllSelected)}
          />
        )
      }
      footer={
        <Button
          label={selectedIds.size > 0 ? `Add ${selectionText}` : 'Add songs'}
          disabled={selectedIds.size === 0}
          busy={isRunning}
          onPress={() =>
            runAction(copySelection, 'Couldn’t add the songs. Try again.')
          }
        />
      }
    >
      <View style={styles.header}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Search songs"
        />
        <SourceChips
          targetShowId={showId}
          source={source}
          onChange={setSource}
        />
      </View>
      <SongList
        query={songsQuery}
        searchText={searchText}
        getRowProps={getRowProps}
        emptyState={
          <EmptyState
            icon="music-box-multiple-outline"
            title="No songs to copy"
            message="Songs that you save to your library or play in other shows appear here."
            secondaryAction={{
              label: 'New song',
              onPress: () =>
                navigation.replace('SongEditor', { mode: 'create', showId }),
            }}
          />
        }
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  badge: { alignSelf: 'center' },
});
