import type { PDFImage } from '@cantoo/pdf-lib';

import type { InsuranceReport } from '@/types/report';
import { formatItemTexts, type ItemTexts } from '@/utils/report/reportTexts';

import { reportProgress, type Progress } from '../chunkedWork';

import type { PdfPage } from './pdf/pdfPage';
import type { PdfWriter } from './pdf/pdfWriter';
import { sumHeights, type TextStyle } from './pdf/textBlocks';
import { drawSummary } from './reportFrame';

const PHOTO_SIZE = 100;
/** About 300 pixels per inch at `PHOTO_SIZE`. */
const PHOTO_EDGE_PIXELS = 420;
const TEXT_LEFT = PHOTO_SIZE + 16;
const VALUE_WIDTH = 96;
const COLUMN_COUNT = 3;
const GAP = 8;

const styles = {
  name: { font: 'semiBold', size: 11.5, maxLineCount: 3 },
  value: { font: 'semiBold', size: 11.5, align: 'right', shrinksToFit: true },
  valueLabel: {
    font: 'regular',
    size: 8.5,
    color: 'textMuted',
    align: 'right',
  },
  description: {
    font: 'regular',
    size: 8.5,
    color: 'textMuted',
    maxLineCount: 2,
  },
  missingMark: { font: 'semiBold', size: 8.5, color: 'negative' },
  label: { font: 'regular', size: 7, color: 'textMuted' },
  field: { font: 'regular', size: 9, shrinksToFit: true },
  serial: { font: 'serial', size: 9, maxLineCount: 16 },
  noPhoto: { font: 'regular', size: 8, color: 'textMuted', align: 'center' },
} satisfies Record<string, TextStyle>;

const layoutEntry = (
  { width, layoutText }: PdfWriter,
  texts: ItemTexts,
  itemNumber: number,
  includesAmounts: boolean,
) => {
  const columnWidth = (width - TEXT_LEFT) / COLUMN_COUNT;
  const layoutField = (
    label: string,
    text: string,
    style: TextStyle = styles.field,
  ) => [
    layoutText(label, styles.label, columnWidth - GAP),
    layoutText(text, style, columnWidth - GAP),
  ];
  const identityFields = [
    layoutField('Serial number', texts.serial, styles.serial),
    layoutField('Year', texts.year),
    layoutField('Condition', texts.condition),
  ];
  const historyFields = [layoutField('Purchase date', texts.purchaseDate)];
  const value = [];
  if (includesAmounts) {
    historyFields.push(
      layoutField('Purchase price', texts.purchasePrice),
      layoutField('Valuation date', texts.valuationDate),
    );
    value.push(
      layoutText(texts.value, styles.value, VALUE_WIDTH),
      layoutText('Value', styles.valueLabel, VALUE_WIDTH),
    );
  }

  const headingWidth = width - TEXT_LEFT - VALUE_WIDTH - GAP;
  const heading = [
    layoutText(`${itemNumber}. ${texts.name}`, styles.name, headingWidth),
    layoutText(texts.description, styles.description, headingWidth),
    layoutText(texts.missingMark, styles.missingMark, headingWidth),
  ];
  const rows = [identityFields, historyFields].map(fields => ({
    fields,
    height: GAP + Math.max(...fields.map(sumHeights)),
  }));
  const textHeight = sumHeights([...heading, ...rows]);
  const height = Math.max(PHOTO_SIZE, textHeight) + 2 * GAP;
  return { heading, value, rows, columnWidth, height };
};

const drawEntryTexts = (
  pdf: PdfWriter,
  page: PdfPage,
  { heading, value, rows, columnWidth }: ReturnType<typeof layoutEntry>,
  top: number,
): void => {
  let y = page.drawTexts(heading, TEXT_LEFT, top);
  page.drawTexts(value, pdf.width - VALUE_WIDTH, top);
  for (const { fields, height } of rows) {
    for (const [index, field] of fields.entries()) {
      page.drawTexts(field, TEXT_LEFT + index * columnWidth, y + GAP);
    }
    y += height;
  }
};

const drawPhoto = (
  { layoutText }: PdfWriter,
  page: PdfPage,
  image: PDFImage | null,
  y: number,
): void => {
  const box = { x: 0, y, width: PHOTO_SIZE, height: PHOTO_SIZE };
  page.fillBox(box, 'background');
  if (image === null) {
    const label = layoutText('No photo', styles.noPhoto, PHOTO_SIZE);
    page.drawTexts([label], 0, y + (PHOTO_SIZE - label.height) / 2);
  } else {
    page.drawImage(image, box);
  }
};

/** Draws the summary, then each item beside its cover photo. */
export const drawPhotoEntries = async (
  pdf: PdfWriter,
  report: InsuranceReport,
  progress: Progress,
): Promise<void> => {
  const { items, includesAmounts } = report;
  let page = pdf.addPage();
  let y = drawSummary(pdf, page, report);

  for (const [index, item] of items.entries()) {
    const texts = formatItemTexts(item, pdf.formatters);
    const entry = layoutEntry(pdf, texts, index + 1, includesAmounts);
    if (y + entry.height > pdf.height) {
      await reportProgress(progress, index / items.length);
      page = pdf.addPage();
      y = 0;
    }
    const image =
      item.coverMediaKey === null
        ? null
        : await pdf.embedPhoto(item.coverMediaKey, PHOTO_EDGE_PIXELS);

    page.drawRule(y);
    drawPhoto(pdf, page, image, y + GAP);
    drawEntryTexts(pdf, page, entry, y + GAP);
    y += entry.height;
  }
};
