import { AboutScreen } from '@/screens/settings/AboutScreen';
import { CurrencyScreen } from '@/screens/settings/CurrencyScreen';
import { DeleteDataScreen } from '@/screens/settings/DeleteDataScreen';
import { FontLicenseScreen } from '@/screens/settings/FontLicenseScreen';
import { LabelManagerScreen } from '@/screens/settings/managers/LabelManagerScreen';
import { TypeManagerScreen } from '@/screens/settings/managers/TypeManagerScreen';

import { Stack } from '../Stack';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
    <Stack.Screen name="LabelManager" getComponent={() => LabelManagerScreen} />
    <Stack.Screen name="TypeManager" getComponent={() => TypeManagerScreen} />
    <Stack.Screen name="DeleteData" getComponent={() => DeleteDataScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="FontLicense" getComponent={() => FontLicenseScreen} />
  </>
);
