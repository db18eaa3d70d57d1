import { ExportScreen } from '@/screens/backup/ExportScreen';
import { ImportScreen } from '@/screens/backup/ImportScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import { SpreadsheetImportScreen } from '@/screens/spreadsheet/SpreadsheetImportScreen';

import { Stack } from '../Stack';

export const importExportRoutes = (
  <>
    <Stack.Screen name="Import" getComponent={() => ImportScreen} />
    <Stack.Screen
      name="SpreadsheetImport"
      getComponent={() => SpreadsheetImportScreen}
    />
    <Stack.Screen name="Export" getComponent={() => ExportScreen} />
    <Stack.Screen name="Report" getComponent={() => ReportScreen} />
  </>
);
