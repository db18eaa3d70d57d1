import type { ColorName } from '@/theme/colors';
import { normalizePrintedText } from '@/utils/report/printableText';
import { wrapText } from '@/utils/report/wrapText';

import type { FontName, PdfFont } from './pdfFonts';

const LINE_HEIGHT_EM = 1.35;

export type TextStyle = {
  font: FontName;
  size: number;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Defaults to 1. Longer text ends with an ellipsis. */
  maxLineCount?: number;
  /** Reduces `size` instead, until the text fits one line. For amounts and dates. */
  shrinksToFit?: boolean;
};

type TextLine = {
  runs: { hexCodes: string; xEm: number; yEm: number }[];
  widthEm: number;
};

/** Text that is broken into lines and encoded, so its height is known before it is drawn. */
export type TextBlock = Required<
  Pick<TextStyle, 'size' | 'color' | 'align'>
> & {
  font: PdfFont;
  lines: TextLine[];
  lineHeight: number;
  width: number;
  height: number;
};

/** A combining mark with no precomposed letter gets a run of its own, to position it. */
const encodeLine = (text: string, font: PdfFont): TextLine => {
  let run = { hexCodes: '', xEm: 0, yEm: 0 };
  const runs = [run];
  let widthEm = 0;
  let letter = ' ';
  for (const character of text) {
    const glyph = font.getGlyph(character);
    if (glyph.widthEm > 0) {
      letter = character;
      run.hexCodes += glyph.hexCode;
      widthEm += glyph.widthEm;
    } else {
      const { xEm, yEm } = font.getMarkOffset(letter, character);
      run = { hexCodes: '', xEm: widthEm, yEm: 0 };
      runs.push({ hexCodes: glyph.hexCode, xEm: widthEm + xEm, yEm }, run);
    }
  }
  return { runs, widthEm };
};

export const createTextBlock = (
  font: PdfFont,
  text: string,
  style: TextStyle,
  width: number,
): TextBlock => {
  const { color = 'text', align = 'left', maxLineCount = 1 } = style;
  const lines = wrapText(normalizePrintedText(text), {
    maxWidth: style.shrinksToFit ? Infinity : width / style.size,
    maxLineCount,
    measureCharacter: character => font.getGlyph(character).widthEm,
  }).map(line => encodeLine(line, font));
  const size = Math.min(style.size, ...lines.map(line => width / line.widthEm));
  const lineHeight = style.size * LINE_HEIGHT_EM;

  return {
    font,
    size,
    color,
    align,
    lines,
    lineHeight,
    width,
    height: lines.length * lineHeight,
  };
};

export const sumHeights = (blocks: { height: number }[]): number =>
  blocks.reduce((sum, block) => sum + block.height, 0);
