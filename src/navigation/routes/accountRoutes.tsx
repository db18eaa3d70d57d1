import { AccountScreen } from '@/screens/account/AccountScreen';
import { ReplacedEditsScreen } from '@/screens/account/ReplacedEditsScreen';
import { SignInCodeScreen } from '@/screens/account/SignInCodeScreen';

import { Stack } from '../Stack';

export const accountRoutes = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="ReplacedEdits" component={ReplacedEditsScreen} />
  </>
);
