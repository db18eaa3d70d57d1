import { useRef, useState, type ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Deferred } from '@/components/layout/Deferred';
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

// Limits how far the scroll offset jumps on a switch to a short tab.
const MIN_PANEL_HEIGHT = 320;

type TabName = (typeof TAB_NAMES)[number];

type DetailTabsProps = {
  instrument: InstrumentSummary;
  onUpdateValue: () => void;
  /** Receives the distance that brings a newly selected tab's content into the window. */
  onScrollRequest: (distance: number) => void;
};

export const DetailTabs = ({
  instrument,
  onUpdateValue,
  onScrollRequest,
}: DetailTabsProps): ReactNode => {
  const panelRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [selectedTab, setSelectedTab] = useState<TabName>('Specs');
  const tabNames = TAB_NAMES.filter(
    name => name !== 'Strings' || instrument.type.strings !== null,
  );
  // An edit can change the type to one that has no Strings tab.
  const activeTab = tabNames.includes(selectedTab) ? selectedTab : 'Specs';

  const selectTab = (name: TabName) => {
    setSelectedTab(name);
    panelRef.current?.measureInWindow((_x, y) => {
      const hiddenHeight = y + MIN_PANEL_HEIGHT - windowHeight;
      // In a short window, scrolling further would move the tabs under the header.
      const distance = Math.min(hiddenHeight, y - windowHeight / 2);
      if (distance > 0) {
        onScrollRequest(distance);
      }
    });
  };

  return (
    <>
      <SegmentedControl
        kind="tabs"
        label="Details"
        options={tabNames.map(name => ({ value: name, label: name }))}
        value={activeTab}
        onChange={selectTab}
      />
      <View ref={panelRef} collapsable={false} style={styles.panel}>
        <Deferred>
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
        </Deferred>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  panel: { minHeight: MIN_PANEL_HEIGHT, gap: spacing.md },
});
