import { InstrumentEditorScreen } from '@/screens/editor/InstrumentEditorScreen';
import { PhotoViewerScreen } from '@/screens/instrument/gallery/PhotoViewerScreen';
import { InstrumentDetailScreen } from '@/screens/instrument/InstrumentDetailScreen';
import { NotesEditorScreen } from '@/screens/instrument/NotesEditorScreen';
import { SaleEditorScreen } from '@/screens/instrument/SaleEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const instrumentRoutes = (
  <>
    <Stack.Screen name="InstrumentDetail" component={InstrumentDetailScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen
        name="InstrumentEditor"
        component={InstrumentEditorScreen}
      />
      <Stack.Screen name="SaleEditor" component={SaleEditorScreen} />
      <Stack.Screen name="NotesEditor" component={NotesEditorScreen} />
    </Stack.Group>
  </>
);
