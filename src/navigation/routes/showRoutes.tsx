import { ShowDetailScreen } from '@/screens/shows/detail/ShowDetailScreen';
import { ShowEditorScreen } from '@/screens/shows/ShowEditorScreen';
import { CopySongsScreen } from '@/screens/shows/songs/CopySongsScreen';
import { SongEditorScreen } from '@/screens/shows/songs/SongEditorScreen';
import { SongLibraryScreen } from '@/screens/shows/songs/SongLibraryScreen';
import { StageModeScreen } from '@/screens/shows/stage/StageModeScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const showRoutes = (
  <>
    <Stack.Screen name="ShowDetail" getComponent={() => ShowDetailScreen} />
    <Stack.Screen name="SongLibrary" getComponent={() => SongLibraryScreen} />
    <Stack.Screen
      name="StageMode"
      getComponent={() => StageModeScreen}
      // A swipe to the previous song must not close the screen.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="ShowEditor" getComponent={() => ShowEditorScreen} />
      <Stack.Screen name="SongEditor" getComponent={() => SongEditorScreen} />
      <Stack.Screen name="CopySongs" getComponent={() => CopySongsScreen} />
    </Stack.Group>
  </>
);
