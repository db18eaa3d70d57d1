import type { MissingFlyer } from '@/types/report';
import { joinWithDots } from '@/utils/text';

import { drawFlyerPhotos } from './drawFlyerPhotos';
import type { PdfWriter } from './pdf/pdfWriter';
import { sumHeights, type TextStyle } from './pdf/textBlocks';

const GAP = 12;

// The line limits keep the longest texts on one page, with room left for photos.
const styles = {
  headline: { font: 'display', size: 44, color: 'negative' },
  name: { font: 'semiBold', size: 20, maxLineCount: 2 },
  description: { font: 'regular', size: 12, color: 'textMuted' },
  label: { font: 'regular', size: 8.5, color: 'textMuted' },
  serial: { font: 'serial', size: 18, maxLineCount: 2 },
  detail: { font: 'regular', size: 11, maxLineCount: 3 },
  marks: { font: 'regular', size: 11, maxLineCount: 8 },
  request: { font: 'regular', size: 10 },
  contact: { font: 'semiBold', size: 14, maxLineCount: 3 },
} satisfies Record<string, TextStyle>;

type Field = { label: string; text: string; style: TextStyle };

/** Returns rows of columns. A field with no text takes no space. */
const layoutFieldRows = (
  { width, formatters, layoutText }: PdfWriter,
  { report, instrument }: MissingFlyer,
) => {
  const rows: Field[][] = [
    [
      {
        label: 'Serial number',
        text: instrument.serial ?? '',
        style: styles.serial,
      },
    ],
    [
      {
        label: 'Distinguishing marks',
        text: report.distinguishingMarks,
        style: styles.marks,
      },
    ],
    [
      {
        label: `Date ${report.kind}`,
        text: formatters.formatDate(report.date, 'long'),
        style: styles.detail,
      },
      {
        label: 'Last seen',
        text: report.lastSeenLocation,
        style: styles.detail,
      },
      {
        label: 'Police reference',
        text: report.policeReference,
        style: styles.detail,
      },
    ],
  ];

  return rows
    .map(fields => fields.filter(field => field.text !== ''))
    .filter(fields => fields.length > 0)
    .map(fields => {
      const columnWidth = (width + GAP) / fields.length;
      const columns = fields.map(({ label, text, style }) => [
        layoutText(label, styles.label, columnWidth - GAP),
        layoutText(text, style, columnWidth - GAP),
      ]);
      const height = Math.max(...columns.map(sumHeights)) + GAP;
      return { columns, columnWidth, height };
    });
};

const layoutContact = ({ width, layoutText }: PdfWriter, contact: string) => {
  const textWidth = width - 2 * GAP;
  const blocks = [
    layoutText(
      'If you see this item or are offered it, please contact',
      styles.request,
      textWidth,
    ),
    layoutText(contact || 'your local police', styles.contact, textWidth),
  ];
  return { blocks, height: sumHeights(blocks) + 2 * GAP };
};

/** The flyer is public, so it prints no amount, location or note of the instrument. */
export const drawFlyer = async (
  pdf: PdfWriter,
  flyer: MissingFlyer,
): Promise<void> => {
  const { width, layoutText } = pdf;
  const { report, instrument, mediaKeys } = flyer;
  const page = pdf.addPage();
  const description = joinWithDots([
    instrument.type.name,
    instrument.year,
    instrument.color,
  ]);
  const headings = [
    layoutText(
      report.kind === 'stolen' ? 'Stolen' : 'Lost',
      styles.headline,
      width,
    ),
    layoutText(instrument.name, styles.name, width),
    layoutText(description, styles.description, width),
  ];
  page.fillBox({ x: 0, y: 0, width, height: 4 }, 'negative');
  let y = page.drawTexts(headings, 0, 6) + GAP;
  const contact = layoutContact(pdf, report.contact);
  const rows = layoutFieldRows(pdf, flyer);

  if (mediaKeys.length > 0) {
    const height = pdf.height - y - sumHeights([...rows, contact]) - 2 * GAP;
    await drawFlyerPhotos(pdf, page, mediaKeys, { x: 0, y, width, height });
    y += height + GAP;
  }
  for (const { columns, columnWidth, height } of rows) {
    page.drawRule(y);
    for (const [index, column] of columns.entries()) {
      page.drawTexts(column, index * columnWidth, y + GAP / 2);
    }
    y += height;
  }
  page.fillBox(
    { x: 0, y: y + GAP, width, height: contact.height },
    'accentContainer',
  );
  page.drawTexts(contact.blocks, GAP, y + 2 * GAP);
};
