import type { InstrumentType } from '@/types/instruments';
import type {
  Column,
  ImportChoices,
  ImportPreview,
  RowMessage,
  SheetRow,
  TypeGroup,
} from '@/types/spreadsheet';

import { OTHER_TYPE } from '../builtInTypes';
import { getNameKey } from '../searchText';

import { quoteCell } from './cellText';
import { isAmountField } from './fields';
import { isSoldLabel } from './keywordValues';
import { readInstrument } from './readInstrument';
import {
  createRowClassifier,
  findFirstHeading,
  MIN_TABLE_COLUMN_COUNT,
  type RowKind,
} from './rowKinds';
import { RowReader, type SheetLayout } from './rowReader';
import { createTypeMatcher } from './typeMatching';

const NON_ITEM_LABELS: Record<Exclude<RowKind, 'item'>, string> = {
  total: 'A total',
  heading: 'A heading',
  label: 'A label',
  comment: 'A remark',
  repeatedHeader: 'The column names again',
  otherHeader: 'The column names of another table',
};

type CollectorOptions = {
  titleRows: SheetRow[];
  headers: string[];
  columns: Column[];
  layout: SheetLayout;
  types: InstrumentType[];
  typeChoices: ImportChoices['types'];
};

type CollectedRows = Pick<
  ImportPreview,
  'items' | 'problems' | 'warnings' | 'nonItemRows'
>;

type ItemCollector = {
  /** Must receive the rows in order. */
  addRow: (row: SheetRow) => void;
  getResult: () => CollectedRows & Pick<ImportPreview, 'typeGroups'>;
};

const describeRow = (
  label: string,
  { rowNumber, cells }: SheetRow,
): RowMessage => ({
  rowNumber,
  message: `${label}: ${quoteCell(cells.filter(Boolean).join(', '))}`,
});

/** An unquoted delimiter, as in `$1,250`, moves every later cell one column to the right. */
const hasShiftedCells = (
  cells: string[],
  { headers, columns }: CollectorOptions,
): boolean =>
  cells.length > headers.length &&
  (cells.slice(headers.length).some(Boolean) ||
    columns.some(
      ({ index, target }) =>
        isAmountField(target) &&
        /^\D*(\d{1,2},\d{3}(\.\d+)?|\d+,\d{2})\D*$/.test(
          `${cells[index]},${cells[index + 1]}`,
        ),
    ));

export const createItemCollector = (
  options: CollectorOptions,
): ItemCollector => {
  const { titleRows, headers, columns, layout, types, typeChoices } = options;
  const matchType = createTypeMatcher(types);
  const classifyRow = createRowClassifier(headers, columns, matchType);
  const chosenTypes = new Map(typeChoices.map(({ key, type }) => [key, type]));

  const rows: CollectedRows = {
    items: [],
    problems: [],
    warnings: [],
    nonItemRows: titleRows.map(row => describeRow('Above the table', row)),
  };
  const typeGroups = new Map<string, TypeGroup>();
  let heading = findFirstHeading(titleRows, matchType);
  let isInOtherTable = false;

  const countTypeGroup = (text: string, type: InstrumentType) => {
    const key = getNameKey(text);
    const group = typeGroups.get(key) ?? { key, text, type, itemCount: 0 };
    group.itemCount += 1;
    typeGroups.set(key, group);
  };

  const addItem = ({ rowNumber, cells }: SheetRow) => {
    const row = new RowReader(cells, layout);
    const isInSoldSection = isSoldLabel(heading);
    const typeText = row.getText('type') || (isInSoldSection ? '' : heading);
    const match = matchType(typeText);
    const type =
      chosenTypes.get(getNameKey(typeText)) ?? match?.type ?? OTHER_TYPE;
    if (!match?.isExact) {
      row.keepInNotes('type');
    }
    if (
      columns.length >= MIN_TABLE_COLUMN_COUNT &&
      cells.filter(Boolean).length === 1
    ) {
      row.warnings.push(
        'It has only a model, so it may be a heading. It’s imported as an item.',
      );
    }
    const instrument = readInstrument(row, type.id, isInSoldSection);
    if (row.problems.length > 0) {
      rows.problems.push({ rowNumber, message: row.problems.join(' ') });
      return;
    }

    rows.items.push({ rowNumber, instrument, type });
    if (row.warnings.length > 0) {
      rows.warnings.push({ rowNumber, message: row.warnings.join(' ') });
    }
    if (!match?.isExact) {
      countTypeGroup(typeText, type);
    }
  };

  const addRow = (row: SheetRow) => {
    const { rowNumber, cells } = row;
    const kind = classifyRow(cells);
    const [firstCell = '', secondCell] = cells.filter(Boolean);
    // A lone cell that names no type may be a heading too, so it ends the section.
    if (secondCell === undefined && kind !== 'comment') {
      heading = kind === 'heading' ? firstCell : '';
    }
    if (kind === 'otherHeader' || kind === 'repeatedHeader') {
      isInOtherTable = kind === 'otherHeader';
    }

    if (kind !== 'item') {
      rows.nonItemRows.push(describeRow(NON_ITEM_LABELS[kind], row));
    } else if (isInOtherTable) {
      const message =
        'It’s in a second table with other columns. Save that table as its own file.';
      rows.problems.push({ rowNumber, message });
    } else if (hasShiftedCells(cells, options)) {
      const message =
        'It has more cells than there are columns. Look for a stray comma, or a column with no name.';
      rows.problems.push({ rowNumber, message });
    } else {
      addItem(row);
    }
  };

  return {
    addRow,
    getResult: () => ({
      ...rows,
      typeGroups: [...typeGroups.values()].sort(
        (first, second) => second.itemCount - first.itemCount,
      ),
    }),
  };
};
