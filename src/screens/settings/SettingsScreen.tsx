import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { TabScreen } from '@/components/screen/TabScreen';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { SyncStatusCard } from '@/screens/account/SyncStatusCard';
import { usePreferences } from '@/store/PreferencesContext';
import { spacing } from '@/theme/theme';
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
  const isWideWindow = useIsWideWindow();
  const columnStyle = [styles.stack, isWideWindow && styles.column];

  return (
    <TabScreen title="Settings" fullWidth>
      <View style={isWideWindow ? styles.columns : styles.stack}>
        <View style={columnStyle}>
          <SyncStatusCard />
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={preferences.theme}
            onChange={theme => updatePreferences({ theme })}
          />
          <CatalogRows />
        </View>
        <View style={columnStyle}>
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
        </View>
      </View>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
