import { useState, type ReactNode } from 'react';

import { FlatList } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { QueryContent } from '@/components/states/QueryContent';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import {
  DEFAULT_DIMENSION,
  useValueBreakdown,
} from '@/hooks/value/useValueBreakdown';
import type { BreakdownEntry } from '@/types/value';

import { BreakdownRow } from './BreakdownRow';

const INLINE_ROW_COUNT = 6;

const DIMENSION_OPTIONS = [
  { value: 'type', label: 'Type' },
  { value: 'brand', label: 'Brand' },
  { value: 'location', label: 'Location' },
] as const;

type BreakdownSectionProps = { totalValueCents: number };

export const BreakdownSection = ({
  totalValueCents,
}: BreakdownSectionProps): ReactNode => {
  const { formatNumber } = useFormatters();
  const openCollection = useOpenCollection();
  const [dimension, setDimension] = useState(DEFAULT_DIMENSION);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const breakdownQuery = useValueBreakdown(dimension);
  const title = `By ${dimension}`;

  const renderRow = (entry: BreakdownEntry) => (
    <BreakdownRow
      key={entry.key}
      entry={entry}
      totalValueCents={totalValueCents}
      onPress={() => {
        setIsSheetVisible(false);
        openCollection(entry.filter);
      }}
    />
  );

  return (
    <>
      <SectionHeader title={title} />
      <SegmentedControl
        label="Break down by"
        options={DIMENSION_OPTIONS}
        value={dimension}
        onChange={setDimension}
      />
      <QueryContent query={breakdownQuery}>
        {entries => (
          <RowGroup>
            {entries.slice(0, INLINE_ROW_COUNT).map(renderRow)}
            {entries.length > INLINE_ROW_COUNT && (
              <ListRow
                title={`Show all ${formatNumber(entries.length)}`}
                onPress={() => setIsSheetVisible(true)}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
      <BottomSheet
        visible={isSheetVisible}
        title={title}
        scrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlatList
          data={breakdownQuery.data}
          renderItem={({ item }) => renderRow(item)}
          initialNumToRender={16}
          showsVerticalScrollIndicator={false}
          ItemSeparatorComponent={Divider}
        />
      </BottomSheet>
    </>
  );
};
