import { useState, type ReactElement, type ReactNode } from 'react';

import { TypePicker } from '@/components/records/TypePicker';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { InstrumentType } from '@/types/instruments';
import type { Column, ColumnTarget, TypeGroup } from '@/types/spreadsheet';
import { quoteCell } from '@/utils/spreadsheet/cellText';
import { reassignColumn } from '@/utils/spreadsheet/columns';
import { TARGET_LABELS } from '@/utils/spreadsheet/fields';

import {
  buildColumnSection,
  buildDuplicateSection,
  buildTypeSection,
} from './choiceSections';
import { PreviewItemRow } from './PreviewItemRow';
import type { ReviewProps } from './reviewProps';
import { buildRowSections } from './rowSections';
import { bindRows, SectionCardList, type Section } from './SectionCardList';

const TARGET_OPTIONS = Object.entries(TARGET_LABELS).map(([value, label]) => ({
  // `Object.entries` widens the keys to strings.
  value: value as ColumnTarget,
  label,
}));

type PreviewListProps = ReviewProps & {
  header: ReactElement;
  firstRowNumber: number;
  skipsDuplicates: boolean;
  onSkipsDuplicatesChange: (skipsDuplicates: boolean) => void;
};

export const PreviewList = ({
  header,
  firstRowNumber,
  skipsDuplicates,
  onSkipsDuplicatesChange,
  ...reviewProps
}: PreviewListProps): ReactNode => {
  const { preview, items, choices, onChange } = reviewProps;
  const formatters = useFormatters();
  const [openPicker, setOpenPicker] = useState<'type' | 'column' | null>(null);
  const [typeGroup, setTypeGroup] = useState<TypeGroup | null>(null);
  const [column, setColumn] = useState<Column | null>(null);

  const chooseType = ({ key }: TypeGroup, type: InstrumentType) =>
    onChange({ types: [...choices.types, { key, type }] });
  const chooseTarget = ({ index }: Column, target: ColumnTarget) =>
    onChange({
      targets: {
        ...choices.targets,
        ...reassignColumn(preview.columns, index, target),
      },
    });

  const sections: Section[] = [
    ...buildRowSections(preview, formatters),
    buildDuplicateSection(preview, formatters, {
      value: skipsDuplicates,
      onChange: onSkipsDuplicatesChange,
    }),
    buildColumnSection(reviewProps, firstRowNumber, pressedColumn => {
      setColumn(pressedColumn);
      setOpenPicker('column');
    }),
    buildTypeSection(preview, formatters, pressedGroup => {
      setTypeGroup(pressedGroup);
      setOpenPicker('type');
    }),
    {
      key: 'items',
      title: 'Preview',
      icon: 'eye-outline',
      isExpandedByDefault: true,
      ...bindRows(items, item => <PreviewItemRow item={item} />),
    },
  ];

  return (
    <>
      <SectionCardList header={header} sections={sections} />
      {typeGroup && (
        <TypePicker
          visible={openPicker === 'type'}
          selectedTypeId={typeGroup.type.id}
          onSelect={type => chooseType(typeGroup, type)}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {column && (
        <OptionSheet
          visible={openPicker === 'column'}
          title={`What is ${quoteCell(column.label)}?`}
          options={TARGET_OPTIONS}
          selectedValues={[column.target]}
          onSelect={target => chooseTarget(column, target)}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
};
