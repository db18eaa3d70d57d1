import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonAction } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { screenStyles } from '@/components/screen/screenStyles';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { useSaveSetlistOrder } from '@/hooks/shows/useSongs';
import { spacing } from '@/theme/theme';
import type { Show, Song } from '@/types/shows';
import { buildSetlist } from '@/utils/shows/setlist';

import { SetlistRow } from './SetlistRow';

type SetlistProps = { show: Show; songs: Song[] };

export const Setlist = ({ show, songs }: SetlistProps): ReactNode => {
  const { id: showId, notes } = show;
  const navigation = useNavigation();
  const saveOrder = useSaveSetlistOrder(showId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const addAction: ButtonAction = {
    label: 'Add song',
    icon: 'plus',
    onPress: () => setIsMenuOpen(true),
  };

  // Consecutive songs usually share an instrument and a tuning.
  const openNewSong = () => {
    const lastSong = songs.at(-1);
    navigation.navigate('SongEditor', {
      mode: 'create',
      showId,
      ...(lastSong?.instrument && {
        instrumentId: lastSong.instrumentId,
        tuningId: lastSong.tuning?.id,
      }),
    });
  };

  return (
    <>
      <ReorderableList
        items={buildSetlist(songs)}
        getKey={entry => entry.song.id}
        renderItem={({ item, ...rowProps }) => (
          <SetlistRow entry={item} {...rowProps} />
        )}
        onReorder={entries => saveOrder(entries.map(entry => entry.song.id))}
        footer={
          <View style={styles.footer}>
            {songs.length === 0 ? (
              <EmptyState
                icon="playlist-music-outline"
                title="No songs yet"
                message="Start a new song, or copy some from your library or another show."
                action={addAction}
              />
            ) : (
              <Button variant="secondary" {...addAction} />
            )}
            {notes !== '' && (
              <>
                <SectionHeader title="Notes" variant="label" />
                <Typography selectable>{notes}</Typography>
              </>
            )}
          </View>
        }
        style={screenStyles.fill}
        contentContainerStyle={styles.content}
      />
      <ActionSheet
        visible={isMenuOpen}
        title="Add song"
        actions={[
          { label: 'New song', icon: 'music-note-plus', onPress: openNewSong },
          {
            label: 'Copy songs',
            subtitle: 'From your library or other shows',
            icon: 'music-box-multiple-outline',
            onPress: () => navigation.navigate('CopySongs', { showId }),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  footer: { gap: spacing.md },
});
