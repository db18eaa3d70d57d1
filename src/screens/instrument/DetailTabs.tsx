import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { CustodyHistory } from '@/screens/custody/CustodyHistory';
import { ElectronicsTab } from '@/screens/history/electronics/ElectronicsTab';
import { ModsTab } from '@/screens/history/mods/ModsTab';
import { StringsTab } from '@/screens/history/strings/StringsTab';
import { ValueHistory } from '@/screens/history/valuations/ValueHistory';
import { spacing } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';

import { NotesTab } from './NotesTab';
import { SpecsTab } from './SpecsTab';

const TAB_NAMES = ['Specs', 'Strings', 'Electronics', 'Mods', 'Notes'] as const;

type TabName = (typeof TAB_NAMES)[number];

type DetailTabsProps = {
  instrument: InstrumentSummary;
  onUpdateValue: () => void;
};

export const DetailTabs = ({
  instrument,
  onUpdateValue,
}: DetailTabsProps): ReactNode => {
  const [selectedTab, setSelectedTab] = useState<TabName>('Specs');
  const tabNames = TAB_NAMES.filter(
    name => name !== 'Strings' || instrument.type.strings !== null,
  );
  // An edit can change the type to one that has no Strings tab.
  const activeTab = tabNames.includes(selectedTab) ? selectedTab : 'Specs';

  return (
    <>
      <SegmentedControl
        kind="tabs"
        label="Details"
        options={tabNames.map(name => ({ value: name, label: name }))}
        value={activeTab}
        onChange={setSelectedTab}
      />
      <View style={styles.panel}>
        {activeTab === 'Specs' && (
          <>
            <SpecsTab instrument={instrument} />
            <ValueHistory
              instrument={instrument}
              onUpdateValue={onUpdateValue}
            />
            <CustodyHistory instrument={instrument} />
          </>
        )}
        {activeTab === 'Strings' && <StringsTab instrument={instrument} />}
        {activeTab === 'Electronics' && (
          <ElectronicsTab instrument={instrument} />
        )}
        {activeTab === 'Mods' && <ModsTab instrumentId={instrument.id} />}
        {activeTab === 'Notes' && <NotesTab instrument={instrument} />}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // The minimum height limits how far the scroll offset jumps on a switch to a short tab.
  panel: { minHeight: 420, gap: spacing.md },
});
