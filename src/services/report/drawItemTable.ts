import type { InsuranceReport } from '@/types/report';
import { formatItemTexts, type ItemTexts } from '@/utils/report/reportTexts';

import { reportProgress, type Progress } from '../chunkedWork';

import type { PdfPage } from './pdf/pdfPage';
import type { PdfWriter } from './pdf/pdfWriter';
import { sumHeights, type TextBlock, type TextStyle } from './pdf/textBlocks';
import { drawSummary } from './reportFrame';

const COLUMN_GAP = 8;
const ROW_PADDING = 3.5;
const FONT_SIZE = 7.5;

const styles = {
  text: { font: 'regular', size: FONT_SIZE, shrinksToFit: true },
  name: { font: 'semiBold', size: FONT_SIZE, maxLineCount: 3 },
  description: { font: 'regular', size: FONT_SIZE, maxLineCount: 2 },
  missingMark: { font: 'semiBold', size: FONT_SIZE, color: 'negative' },
  serial: { font: 'serial', size: FONT_SIZE, maxLineCount: 20 },
  amount: {
    font: 'figures',
    size: FONT_SIZE,
    align: 'right',
    shrinksToFit: true,
  },
  header: { font: 'semiBold', size: 7, color: 'textMuted' },
} satisfies Record<string, TextStyle>;

type RowTexts = ItemTexts & { itemNumber: string };

type Column = {
  field: keyof RowTexts;
  title: string;
  width: number;
  style: TextStyle;
};

const DETAIL_COLUMNS: Column[] = [
  { field: 'itemNumber', title: 'No.', width: 26, style: styles.text },
  { field: 'name', title: 'Brand and model', width: 124, style: styles.name },
  {
    field: 'description',
    title: 'Type and color',
    width: 88,
    style: styles.description,
  },
  { field: 'year', title: 'Year', width: 22, style: styles.text },
  { field: 'serial', title: 'Serial number', width: 80, style: styles.serial },
  { field: 'condition', title: 'Condition', width: 46, style: styles.text },
  {
    field: 'purchaseDate',
    title: 'Purchase date',
    width: 54,
    style: styles.text,
  },
];

const AMOUNT_COLUMNS: Column[] = [
  {
    field: 'purchasePrice',
    title: 'Purchase price',
    width: 56,
    style: styles.amount,
  },
  {
    field: 'valuationDate',
    title: 'Valuation date',
    width: 58,
    style: { ...styles.text, align: 'right' },
  },
  { field: 'value', title: 'Value', width: 56, style: styles.amount },
];

const stretchColumns = (columns: Column[], tableWidth: number): Column[] => {
  const availableWidth = tableWidth - (columns.length - 1) * COLUMN_GAP;
  const totalWidth = columns.reduce((sum, column) => sum + column.width, 0);
  return columns.map(column => ({
    ...column,
    width: (column.width * availableWidth) / totalWidth,
  }));
};

type Cell = { width: number; blocks: TextBlock[] };

const measureRow = (cells: Cell[]): number =>
  Math.max(...cells.map(cell => sumHeights(cell.blocks))) + 2 * ROW_PADDING;

/** Returns the y below the row. */
const drawRow = (page: PdfPage, cells: Cell[], y: number): number => {
  let x = 0;
  for (const { width, blocks } of cells) {
    page.drawTexts(blocks, x, y + ROW_PADDING);
    x += width + COLUMN_GAP;
  }
  return y + measureRow(cells);
};

/** Draws the summary, then a row for each item under a header that repeats on every page. */
export const drawItemTable = async (
  pdf: PdfWriter,
  report: InsuranceReport,
  progress: Progress,
): Promise<void> => {
  const { layoutText, formatters } = pdf;
  const { items, includesAmounts } = report;
  const columns = stretchColumns(
    includesAmounts ? [...DETAIL_COLUMNS, ...AMOUNT_COLUMNS] : DETAIL_COLUMNS,
    pdf.width,
  );
  const headerCells = columns.map(({ title, width, style: { align } }) => ({
    width,
    blocks: [layoutText(title, { ...styles.header, align }, width)],
  }));
  const drawHeader = (page: PdfPage, top: number) => {
    const bottom = drawRow(page, headerCells, top);
    page.drawRule(bottom, 'text');
    return bottom;
  };
  const layoutRow = (texts: RowTexts) =>
    columns.map(({ field, width, style }) => {
      const blocks = [layoutText(texts[field], style, width)];
      if (field === 'name') {
        blocks.push(layoutText(texts.missingMark, styles.missingMark, width));
      }
      return { width, blocks };
    });

  let page = pdf.addPage();
  let y = drawHeader(page, drawSummary(pdf, page, report));
  for (const [index, item] of items.entries()) {
    const cells = layoutRow({
      ...formatItemTexts(item, formatters),
      itemNumber: String(index + 1),
    });
    if (y + measureRow(cells) > pdf.height) {
      await reportProgress(progress, index / items.length);
      page = pdf.addPage();
      y = drawHeader(page, 0);
    }
    y = drawRow(page, cells, y);
    page.drawRule(y);
  }
};
