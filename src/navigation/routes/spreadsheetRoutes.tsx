import { SpreadsheetImportScreen } from '@/screens/spreadsheet/SpreadsheetImportScreen';

import { Stack } from '../Stack';

export const spreadsheetRoutes = (
  <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
);
