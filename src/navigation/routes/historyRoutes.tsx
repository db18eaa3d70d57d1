import { BatteryEditorScreen } from '@/screens/history/electronics/BatteryEditorScreen';
import { PickupEditorScreen } from '@/screens/history/electronics/PickupEditorScreen';
import { ModEditorScreen } from '@/screens/history/mods/ModEditorScreen';
import { StringSetEditorScreen } from '@/screens/history/strings/StringSetEditorScreen';
import { TuningEditorScreen } from '@/screens/history/strings/TuningEditorScreen';
import { ValuationEditorScreen } from '@/screens/history/valuations/ValuationEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const historyRoutes = (
  <Stack.Group screenOptions={EDITOR_OPTIONS}>
    <Stack.Screen
      name="StringSetEditor"
      getComponent={() => StringSetEditorScreen}
    />
    <Stack.Screen name="TuningEditor" getComponent={() => TuningEditorScreen} />
    <Stack.Screen name="PickupEditor" getComponent={() => PickupEditorScreen} />
    <Stack.Screen
      name="BatteryEditor"
      getComponent={() => BatteryEditorScreen}
    />
    <Stack.Screen name="ModEditor" getComponent={() => ModEditorScreen} />
    <Stack.Screen
      name="ValuationEditor"
      getComponent={() => ValuationEditorScreen}
    />
  </Stack.Group>
);
