import { AboutScreen } from '@/screens/settings/AboutScreen';
import { CurrencyScreen } from '@/screens/settings/CurrencyScreen';
import { DeleteDataScreen } from '@/screens/settings/DeleteDataScreen';
import { FontLicenseScreen } from '@/screens/settings/FontLicenseScreen';
import { LabelManagerScreen } from '@/screens/settings/managers/LabelManagerScreen';
import { TypeManagerScreen } from '@/screens/settings/managers/TypeManagerScreen';

import { Stack } from '../Stack';

export const settingsRoutes = (
  <>
    <Stack.Screen name="Currency" component={CurrencyScreen} />
    <Stack.Screen name="LabelManager" component={LabelManagerScreen} />
    <Stack.Screen name="TypeManager" component={TypeManagerScreen} />
    <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="FontLicense" component={FontLicenseScreen} />
  </>
);
