import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { usePreferences } from '@/store/PreferencesContext';
import { addCalendarMonths, toCalendarDate } from '@/utils/dates';

export const TransferRows = (): ReactNode => {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { lastExportAt } = usePreferences().preferences;

  const formatLastExport = (date: string) => {
    const isWithinYear = date > addCalendarMonths(today, -12);
    return `Last on ${formatDate(date, isWithinYear ? 'monthAndDay' : 'medium')}`;
  };

  return (
    <RowGroup>
      <ListRow
        icon="tray-arrow-down"
        title="Import"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="tray-arrow-up"
        title="Export"
        value={
          lastExportAt === null
            ? undefined
            : formatLastExport(toCalendarDate(lastExportAt))
        }
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="file-document-outline"
        title="Insurance report"
        onPress={() => navigation.navigate('Report')}
      />
    </RowGroup>
  );
};
