import { useEffect, useState, type ReactNode } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/base/IconButton';
import { screenStyles } from '@/components/screen/screenStyles';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryContent } from '@/components/states/QueryContent';
import { useShowPlan } from '@/hooks/shows/useShows';
import { useServices } from '@/store/ServicesContext';
import { ThemeProvider } from '@/store/ThemeContext';
import type { StackRouteProps } from '@/types/navigation';
import type { Song } from '@/types/shows';
import { isPageNearby } from '@/utils/instrument/gallery';
import { buildSetlist } from '@/utils/shows/setlist';

import { NextSongButton } from './NextSongButton';
import { StagePage } from './StagePage';

type StagePagerProps = { songs: Song[] };

const StagePager = ({ songs }: StagePagerProps): ReactNode => {
  const navigation = useNavigation();
  const { Pager } = useServices();
  const [selection, setSelection] = useState({
    index: 0,
    songId: songs[0]?.id,
  });
  // A pull can move the selected song, or delete it.
  const songIndex = songs.findIndex(song => song.id === selection.songId);
  const pageIndex =
    songIndex === -1 ? Math.min(selection.index, songs.length - 1) : songIndex;
  const nextEntry = buildSetlist(songs)[pageIndex + 1];

  const selectPage = (index: number) =>
    setSelection({ index, songId: songs[index]?.id });

  return (
    <StackScreen
      fullWidth
      scrollable={false}
      leading="close"
      title={`${pageIndex + 1} of ${songs.length}`}
      actions={
        pageIndex > 0 && (
          <IconButton
            icon="skip-previous-outline"
            label="Previous song"
            onPress={() => selectPage(pageIndex - 1)}
          />
        )
      }
    >
      <Pager
        pageIndex={pageIndex}
        onPageChange={selectPage}
        style={screenStyles.fill}
      >
        {songs.map((song, index) => (
          <View
            key={song.id}
            collapsable={false}
            aria-hidden={index !== pageIndex}
            style={screenStyles.fill}
          >
            {isPageNearby(index, pageIndex) && <StagePage song={song} />}
          </View>
        ))}
      </Pager>
      <NextSongButton
        entry={nextEntry}
        onPress={() =>
          nextEntry ? selectPage(pageIndex + 1) : navigation.goBack()
        }
      />
    </StackScreen>
  );
};

export const StageModeScreen = ({
  route,
}: StackRouteProps<'StageMode'>): ReactNode => {
  const { screenWakeLock } = useServices();
  const planQuery = useShowPlan(route.params.showId);

  useEffect(() => {
    screenWakeLock.acquire();
    return () => screenWakeLock.release();
  }, [screenWakeLock]);

  return (
    <ThemeProvider mode="dark">
      <QueryContent query={planQuery} screenTitle="" recordName="show">
        {({ songs }) =>
          songs.length > 0 ? (
            <StagePager songs={songs} />
          ) : (
            <StackScreen leading="close">
              <EmptyState
                icon="playlist-music-outline"
                title="The setlist is empty"
                message="Close stage mode to add songs."
              />
            </StackScreen>
          )
        }
      </QueryContent>
    </ThemeProvider>
  );
};
