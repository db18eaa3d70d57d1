import { ExportScreen } from '@/screens/backup/ExportScreen';
import { ImportScreen } from '@/screens/backup/ImportScreen';

import { Stack } from '../Stack';

export const backupRoutes = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </>
);
