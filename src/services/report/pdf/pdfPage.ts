import type { PDFImage, PDFName, PDFOperator, PDFPage } from '@cantoo/pdf-lib';

import { lightColors, type ColorName } from '@/theme/colors';

import type { PdfLib } from './loadLibraries';
import type { PdfFont } from './pdfFonts';
import type { TextBlock } from './textBlocks';

export const PAGE_MARGIN = 44;

const RULE_THICKNESS = 0.6;
/** The distance from the middle of a line down to its baseline. */
const BASELINE_OFFSET_EM = 0.36;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

/** In points, from the top left corner inside the margins. */
export type Box = { x: number; y: number; width: number; height: number };

export type PdfPage = {
  /** Draws `blocks` one below the other, and returns the y below the last. */
  drawTexts: (blocks: TextBlock[], x: number, y: number) => number;
  fillBox: (box: Box, color: ColorName) => void;
  /** Draws a line across the page. */
  drawRule: (y: number, color?: ColorName) => void;
  /** Centers the whole of `image` in `box`. */
  drawImage: (image: PDFImage, box: Box) => void;
  /** Compresses what has been drawn into the document. Drawing can continue. */
  flush: () => void;
};

/**
 * Emits operators directly: `PDFPage.drawText` shapes the text and registers its font on
 * every call, and keeps all pages uncompressed until the document is saved.
 */
export const createPdfPage = (pdfLib: PdfLib, page: PDFPage): PdfPage => {
  const fontKeys = new Map<PdfFont, PDFName>();
  const contentWidth = page.getWidth() - 2 * PAGE_MARGIN;
  const contentTop = page.getHeight() - PAGE_MARGIN;
  let operators: PDFOperator[] = [];
  let currentColor: ColorName | null = null;

  const roundPoints = (points: number) => Math.round(points * 100) / 100;
  const toPageX = (x: number) => roundPoints(PAGE_MARGIN + x);
  const toPageY = (y: number) => roundPoints(contentTop - y);

  const selectColor = (color: ColorName) => {
    if (color !== currentColor) {
      const { rgb } = pdfLib.colorString(lightColors[color]);
      operators.push(pdfLib.setFillingColor(rgb));
      currentColor = color;
    }
  };

  const selectFont = ({ font, size }: TextBlock) => {
    const key =
      fontKeys.get(font) ?? page.node.newFontDictionary('F', font.reference);
    fontKeys.set(font, key);
    operators.push(pdfLib.setFontAndSize(key, roundPoints(size)));
  };

  const drawText = (block: TextBlock, x: number, y: number) => {
    const { lines, lineHeight, size, align, width } = block;
    for (const [index, line] of lines.entries()) {
      const left = x + (width - line.widthEm * size) * ALIGNMENT_FACTORS[align];
      const baseline =
        y + (index + 0.5) * lineHeight + size * BASELINE_OFFSET_EM;
      selectColor(block.color);
      selectFont(block);
      for (const { hexCodes, xEm, yEm } of line.runs) {
        operators.push(
          pdfLib.beginText(),
          pdfLib.moveText(
            toPageX(left + xEm * size),
            toPageY(baseline - yEm * size),
          ),
          pdfLib.showText(pdfLib.PDFHexString.of(hexCodes)),
          pdfLib.endText(),
        );
      }
    }
    return y + block.height;
  };

  const fillBox: PdfPage['fillBox'] = ({ x, y, width, height }, color) => {
    selectColor(color);
    operators.push(
      pdfLib.rectangle(toPageX(x), toPageY(y + height), width, height),
      pdfLib.fill(),
    );
  };

  const drawImage: PdfPage['drawImage'] = (image, box) => {
    const { width, height } = image.scaleToFit(box.width, box.height);
    const left = toPageX(box.x + (box.width - width) / 2);
    const bottom = toPageY(box.y + (box.height + height) / 2);
    operators.push(
      pdfLib.pushGraphicsState(),
      pdfLib.concatTransformationMatrix(width, 0, 0, height, left, bottom),
      pdfLib.drawObject(page.node.newXObject('Photo', image.ref)),
      pdfLib.popGraphicsState(),
    );
  };

  return {
    drawTexts: (blocks, x, y) =>
      blocks.reduce((top, block) => drawText(block, x, top), y),
    fillBox,
    drawRule: (y, color = 'divider') =>
      fillBox({ x: 0, y, width: contentWidth, height: RULE_THICKNESS }, color),
    drawImage,
    flush: () => {
      const { context } = page.doc;
      const stream = context.flateStream(`${operators.join('\n')}\n`);
      page.node.addContentStream(context.register(stream));
      operators = [];
    },
  };
};
