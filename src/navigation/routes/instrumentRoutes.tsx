import { InstrumentEditorScreen } from '@/screens/editor/InstrumentEditorScreen';
import { PhotoViewerScreen } from '@/screens/instrument/gallery/PhotoViewerScreen';
import { InstrumentDetailScreen } from '@/screens/instrument/InstrumentDetailScreen';
import { NotesEditorScreen } from '@/screens/instrument/NotesEditorScreen';
import { SaleEditorScreen } from '@/screens/instrument/SaleEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const instrumentRoutes = (
  <>
    <Stack.Screen
      name="InstrumentDetail"
      getComponent={() => InstrumentDetailScreen}
    />
    <Stack.Screen
      name="PhotoViewer"
      getComponent={() => PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen
        name="InstrumentEditor"
        getComponent={() => InstrumentEditorScreen}
      />
      <Stack.Screen name="SaleEditor" getComponent={() => SaleEditorScreen} />
      <Stack.Screen name="NotesEditor" getComponent={() => NotesEditorScreen} />
    </Stack.Group>
  </>
);
