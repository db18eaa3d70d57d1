import { ExportScreen } from '@/screens/backup/ExportScreen';
import { ImportScreen } from '@/screens/backup/ImportScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import { SpreadsheetImportScreen } from '@/screens/spreadsheet/SpreadsheetImportScreen';

import { Stack } from '../Stack';

export const importExportRoutes = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen
      name="SpreadsheetImport"
      component={SpreadsheetImportScreen}
    />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
  </>
);
