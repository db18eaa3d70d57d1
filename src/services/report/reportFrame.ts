import type { InsuranceReport } from '@/types/report';
import { sumPriceCents, sumValueCents } from '@/utils/report/reportItems';
import {
  formatMissingNote,
  formatReportNotes,
} from '@/utils/report/reportTexts';
import { joinWithDots } from '@/utils/text';

import type { PdfPage } from './pdf/pdfPage';
import type { PdfWriter } from './pdf/pdfWriter';
import type { TextStyle } from './pdf/textBlocks';

export const REPORT_TITLE = 'Insurance report';

const TOTALS_HEIGHT = 62;
const TOTALS_PADDING = 14;
const FOOTER_OFFSET = 10;

const styles = {
  wordmark: { font: 'display', size: 12, color: 'accent' },
  title: { font: 'display', size: 28 },
  date: { font: 'regular', size: 10, align: 'right' },
  scope: { font: 'regular', size: 10.5, color: 'textMuted', maxLineCount: 3 },
  label: { font: 'regular', size: 8, color: 'textMuted' },
  notes: { font: 'regular', size: 8, color: 'textMuted', maxLineCount: 4 },
  missingNote: { font: 'semiBold', size: 8, color: 'negative' },
  footer: { font: 'regular', size: 7.5, color: 'textMuted' },
} satisfies Record<string, TextStyle>;

const drawTotals = (
  { width, formatters, fonts, layoutText }: PdfWriter,
  page: PdfPage,
  { items, includesAmounts }: InsuranceReport,
  y: number,
): void => {
  const { formatMoney, formatNumber } = formatters;
  const serialCount = items.filter(item => item.serial).length;
  const counts = [
    { label: 'Items', value: formatNumber(items.length), share: 0.17 },
    {
      label: 'With a serial number',
      value: formatNumber(serialCount),
      share: 0.23,
    },
  ];
  const amounts = [
    {
      label: 'Total purchase price',
      value: formatMoney(sumPriceCents(items)),
      share: 0.3,
    },
    {
      label: 'Total value',
      value: formatMoney(sumValueCents(items)),
      share: 0.3,
    },
  ];
  const totals = includesAmounts ? [...counts, ...amounts] : counts;
  // The display font lacks some currency signs.
  const font = totals.every(({ value }) => fonts.display.canPrint(value))
    ? 'display'
    : 'semiBold';

  page.fillBox({ x: 0, y, width, height: TOTALS_HEIGHT }, 'background');
  page.fillBox({ x: 0, y, width, height: 1.5 }, 'accent');
  let x = TOTALS_PADDING;
  for (const { label, value, share } of totals) {
    const columnWidth = (width - TOTALS_PADDING) * share;
    const textWidth = columnWidth - TOTALS_PADDING;
    const blocks = [
      layoutText(label, styles.label, textWidth),
      layoutText(value, { font, size: 19, shrinksToFit: true }, textWidth),
    ];
    page.drawTexts(blocks, x, y + TOTALS_PADDING);
    x += columnWidth;
  }
};

/** Draws the title, totals and notes at the top of `page`, and returns the y below them. */
export const drawSummary = (
  pdf: PdfWriter,
  page: PdfPage,
  report: InsuranceReport,
): number => {
  const { width, formatters, layoutText } = pdf;
  const date = formatters.formatDate(pdf.today, 'long');
  const scope = joinWithDots([
    'Musical instruments and equipment',
    report.scopeText,
  ]);

  page.drawTexts([layoutText(date, styles.date, width)], 0, 2);
  const headings = [
    layoutText('Tonecase', styles.wordmark, width),
    layoutText(REPORT_TITLE, styles.title, width),
    layoutText(scope, styles.scope, width),
  ];
  const totalsTop = page.drawTexts(headings, 0, 0) + 14;
  drawTotals(pdf, page, report, totalsTop);

  const notes = [
    layoutText(formatReportNotes(report, formatters), styles.notes, width),
    layoutText(
      formatMissingNote(report, formatters),
      styles.missingNote,
      width,
    ),
  ];
  return page.drawTexts(notes, 0, totalsTop + TOTALS_HEIGHT + 8) + 14;
};

export const drawFooters = (pdf: PdfWriter): void => {
  const { width, height, pages, formatters, layoutText } = pdf;
  const caption = layoutText(
    joinWithDots([REPORT_TITLE, formatters.formatDate(pdf.today, 'long')]),
    styles.footer,
    width,
  );
  for (const [index, page] of pages.entries()) {
    const pageNumber = layoutText(
      `Page ${index + 1} of ${pages.length}`,
      { ...styles.footer, align: 'right' },
      width,
    );
    page.drawTexts([caption], 0, height + FOOTER_OFFSET);
    page.drawTexts([pageNumber], 0, height + FOOTER_OFFSET);
  }
};
