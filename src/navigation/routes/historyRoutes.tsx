import { BatteryEditorScreen } from '@/screens/history/electronics/BatteryEditorScreen';
import { PickupEditorScreen } from '@/screens/history/electronics/PickupEditorScreen';
import { ModEditorScreen } from '@/screens/history/mods/ModEditorScreen';
import { StringSetEditorScreen } from '@/screens/history/strings/StringSetEditorScreen';
import { TuningEditorScreen } from '@/screens/history/strings/TuningEditorScreen';
import { ValuationEditorScreen } from '@/screens/history/valuations/ValuationEditorScreen';

import { EDITOR_OPTIONS, Stack } from '../Stack';

export const historyRoutes = (
  <Stack.Group screenOptions={EDITOR_OPTIONS}>
    <Stack.Screen name="StringSetEditor" component={StringSetEditorScreen} />
    <Stack.Screen name="TuningEditor" component={TuningEditorScreen} />
    <Stack.Screen name="PickupEditor" component={PickupEditorScreen} />
    <Stack.Screen name="BatteryEditor" component={BatteryEditorScreen} />
    <Stack.Screen name="ModEditor" component={ModEditorScreen} />
    <Stack.Screen name="ValuationEditor" component={ValuationEditorScreen} />
  </Stack.Group>
);
