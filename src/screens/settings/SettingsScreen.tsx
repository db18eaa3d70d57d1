import type { ReactNode } from 'react';

import { Typography } from '@/components/base/Typography';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { TabScreen } from '@/components/screen/TabScreen';
import { SyncStatusCard } from '@/screens/account/SyncStatusCard';
import { usePreferences } from '@/store/PreferencesContext';
import type { TabRouteProps } from '@/types/navigation';

import { CatalogRows } from './CatalogRows';
import { TransferRows } from './TransferRows';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

export const SettingsScreen = ({
  navigation,
}: TabRouteProps<'Settings'>): ReactNode => {
  const { preferences, updatePreferences } = usePreferences();

  return (
    <TabScreen title="Settings">
      <SyncStatusCard />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={preferences.theme}
        onChange={theme => updatePreferences({ theme })}
      />
      <CatalogRows />
      <TransferRows />
      <RowGroup>
        <ListRow
          icon="information-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          destructive
          icon="trash-can-outline"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
      <Typography variant="caption" color="textMuted" align="center">
        Tonecase has no analytics and no ads.
      </Typography>
    </TabScreen>
  );
};
