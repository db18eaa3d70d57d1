import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { InstrumentSummary } from '@/types/instruments';

import { NotesTab } from './NotesTab';
import { SpecsTab } from './SpecsTab';

const TAB_NAMES = ['Specs', 'Notes'] as const;

type TabName = (typeof TAB_NAMES)[number];

type DetailTabsProps = {
  instrument: InstrumentSummary;
  onUpdateValue: () => void;
};

export const DetailTabs = ({ instrument }: DetailTabsProps): ReactNode => {
  const [activeTab, setActiveTab] = useState<TabName>('Specs');

  return (
    <>
      <SegmentedControl
        kind="tabs"
        label="Details"
        options={TAB_NAMES.map(name => ({ value: name, label: name }))}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'Specs' && <SpecsTab instrument={instrument} />}
      {activeTab === 'Notes' && <NotesTab instrument={instrument} />}
    </>
  );
};
