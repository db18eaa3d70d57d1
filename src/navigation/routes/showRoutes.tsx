import { ShowDetailScreen } from '@/screens/shows/detail/ShowDetailScreen';
import { ShowEditorScreen } from '@/screens/shows/ShowEditorScreen';
import { CopySongsScreen } from '@/screens/shows/songs/CopySongsScreen';
import { SongEditorScreen } from '@/screens/shows/songs/SongEditorScreen';
import { SongLibraryScreen } from '@/screens/shows/songs/SongLibraryScreen';
import { StageModeScreen } from '@/screens/shows/stage/StageModeScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const showRoutes = (
  <>
    <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
    <Stack.Screen name="SongLibrary" component={SongLibraryScreen} />
    <Stack.Screen
      name="StageMode"
      component={StageModeScreen}
      // A swipe to the previous song must not close the screen.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="ShowEditor" component={ShowEditorScreen} />
      <Stack.Screen name="SongEditor" component={SongEditorScreen} />
      <Stack.Screen name="CopySongs" component={CopySongsScreen} />
    </Stack.Group>
  </>
);
