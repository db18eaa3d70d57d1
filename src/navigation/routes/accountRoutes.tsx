import { AccountScreen } from '@/screens/account/AccountScreen';
import { ReplacedEditsScreen } from '@/screens/account/ReplacedEditsScreen';
import { SignInCodeScreen } from '@/screens/account/SignInCodeScreen';

import { Stack } from '../Stack';

export const accountRoutes = (
  <>
    <Stack.Screen name="Account" getComponent={() => AccountScreen} />
    <Stack.Screen name="SignInCode" getComponent={() => SignInCodeScreen} />
    <Stack.Screen
      name="ReplacedEdits"
      getComponent={() => ReplacedEditsScreen}
    />
  </>
);
