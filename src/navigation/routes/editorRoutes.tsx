import { InstrumentEditorScreen } from '@/screens/editor/InstrumentEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const editorRoutes = (
  <Stack.Screen
    name="InstrumentEditor"
    component={InstrumentEditorScreen}
    options={EDITOR_OPTIONS}
  />
);
