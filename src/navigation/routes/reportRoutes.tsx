import { ReportScreen } from '@/screens/report/ReportScreen';

import { Stack } from '../Stack';

export const reportRoutes = (
  <Stack.Screen name="Report" component={ReportScreen} />
);
