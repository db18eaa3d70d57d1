import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { useSongSearch } from '@/hooks/shows/useSongs';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';
import { TINTS } from '@/utils/finishes';

import { SongList } from './SongList';

export const SongLibraryScreen = ({
  navigation,
}: StackRouteProps<'SongLibrary'>): ReactNode => {
  const [searchText, setSearchText] = useState('');
  const songsQuery = useSongSearch({ kind: 'library' }, searchText);
  const isLibraryEmpty =
    searchText === '' &&
    !songsQuery.isPlaceholderData &&
    songsQuery.data?.length === 0;

  const openNewSong = () =>
    navigation.navigate('SongEditor', { mode: 'create', showId: null });

  const openSong = (presetId: string) =>
    navigation.navigate('SongEditor', { mode: 'edit', presetId });

  return (
    <StackScreen
      title="Song library"
      scrollable={false}
      actions={
        <IconButton
          icon="plus"
          label="New song"
          variant="primary"
          onPress={openNewSong}
        />
      }
    >
      {!isLibraryEmpty && (
        <View style={styles.header}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search songs"
          />
        </View>
      )}
      <SongList
        query={songsQuery}
        searchText={searchText}
        getRowProps={song => ({ onPress: () => openSong(song.id) })}
        emptyState={
          <EmptyState
            artwork={{ illustration: 'pedal', tint: TINTS.green }}
            title="Your library is empty"
            message="Save a song’s gear and sound once, then copy it into any show."
            action={{ label: 'Add a song', onPress: openNewSong }}
          />
        }
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
