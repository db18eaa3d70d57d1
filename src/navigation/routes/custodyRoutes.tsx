import { AttentionScreen } from '@/screens/custody/attention/AttentionScreen';
import { LoanEditorScreen } from '@/screens/custody/LoanEditorScreen';
import { MissingReportEditorScreen } from '@/screens/custody/MissingReportEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const custodyRoutes = (
  <>
    <Stack.Screen name="Attention" getComponent={() => AttentionScreen} />
    <Stack.Group screenOptions={EDITOR_OPTIONS}>
      <Stack.Screen name="LoanEditor" getComponent={() => LoanEditorScreen} />
      <Stack.Screen
        name="MissingReportEditor"
        getComponent={() => MissingReportEditorScreen}
      />
    </Stack.Group>
  </>
);
