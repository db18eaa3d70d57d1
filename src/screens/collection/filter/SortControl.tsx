import type { ReactNode } from 'react';

import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { InstrumentSort } from '@/types/instruments';
import { getNextSort } from '@/utils/collection/filters';

const FIELD_OPTIONS: Option<InstrumentSort['field']>[] = [
  { value: 'name', label: 'Name' },
  { value: 'purchaseDate', label: 'Purchased' },
  { value: 'value', label: 'Value' },
  { value: 'rating', label: 'Rating' },
];

const DIRECTION_ICONS = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
} as const;

type SortControlProps = {
  sort: InstrumentSort;
  onChange: (sort: InstrumentSort) => void;
};

export const SortControl = ({
  sort,
  onChange,
}: SortControlProps): ReactNode => (
  <SegmentedControl
    label="Sort by"
    options={FIELD_OPTIONS.map(option =>
      option.value === sort.field
        ? {
            ...option,
            trailingIcon: DIRECTION_ICONS[sort.direction],
            'aria-label': `${option.label}, ${sort.direction}`,
          }
        : option,
    )}
    value={sort.field}
    onChange={field => onChange(getNextSort(sort, field))}
  />
);
