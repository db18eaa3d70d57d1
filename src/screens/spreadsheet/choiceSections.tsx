import { SwitchRow } from '@/components/controls/SwitchRow';
import { ListRow } from '@/components/layout/ListRow';
import type { Column, ImportPreview, TypeGroup } from '@/types/spreadsheet';
import type { Formatters } from '@/utils/formatters';
import { quoteCell, shortenCell } from '@/utils/spreadsheet/cellText';
import {
  hasModelColumn,
  isField,
  TARGET_LABELS,
} from '@/utils/spreadsheet/fields';
import { joinWithDots } from '@/utils/text';

import { PreviewItemRow } from './PreviewItemRow';
import type { ReviewProps } from './reviewProps';
import { bindRows, type Section } from './SectionCardList';

const MAX_EXPANDED_TYPE_COUNT = 6;

export const buildDuplicateSection = (
  { items, duplicateRowNumbers }: ImportPreview,
  { formatCount }: Formatters,
  skipSwitch: { value: boolean; onChange: (value: boolean) => void },
): Section => {
  const duplicates = items.filter(item =>
    duplicateRowNumbers.has(item.rowNumber),
  );
  const rows = duplicates.length > 0 ? ['switch' as const, ...duplicates] : [];
  return {
    key: 'duplicates',
    title: formatCount(duplicates.length, 'likely duplicate'),
    subtitle: skipSwitch.value
      ? 'Already in your collection, so skipped'
      : 'Imported again',
    icon: 'content-copy',
    iconColor: 'warning',
    isExpandedByDefault: duplicates.length === items.length,
    ...bindRows(rows, row =>
      row === 'switch' ? (
        <SwitchRow title="Skip duplicates" {...skipSwitch} />
      ) : (
        <PreviewItemRow item={row} />
      ),
    ),
  };
};

export const buildTypeSection = (
  { typeGroups }: ImportPreview,
  { formatCount }: Formatters,
  onPress: (group: TypeGroup) => void,
): Section => ({
  key: 'types',
  title: 'Types',
  subtitle: 'Choose what these items are',
  icon: 'shape-outline',
  isExpandedByDefault: typeGroups.length <= MAX_EXPANDED_TYPE_COUNT,
  ...bindRows(typeGroups, group => (
    <ListRow
      title={group.text ? quoteCell(group.text) : 'No type'}
      subtitle={formatCount(group.itemCount, 'item')}
      value={group.type.name}
      onPress={() => onPress(group)}
    />
  )),
});

export const buildColumnSection = (
  { preview: { columns }, choices, onChange }: ReviewProps,
  firstRowNumber: number,
  onPress: (column: Column) => void,
): Section => {
  const fieldCount = columns.filter(({ target }) => isField(target)).length;
  const extraCount = columns.filter(({ target }) => target === 'extra').length;
  return {
    key: 'columns',
    title: 'Columns',
    subtitle: joinWithDots([
      `${fieldCount} matched`,
      extraCount > 0 && `${extraCount} added to notes`,
    ]),
    icon: 'table-column',
    isExpandedByDefault:
      !hasModelColumn(columns) || Object.keys(choices.targets).length > 0,
    ...bindRows([...columns, 'switch' as const], row =>
      row === 'switch' ? (
        <SwitchRow
          title={`Row ${firstRowNumber} has column names`}
          value={choices.hasHeader}
          onChange={hasHeader => onChange({ hasHeader })}
        />
      ) : (
        <ListRow
          title={shortenCell(row.label)}
          subtitle={shortenCell(row.sampleValues.join(', ')) || 'Empty'}
          value={TARGET_LABELS[row.target]}
          onPress={() => onPress(row)}
        />
      ),
    ),
  };
};
