import type { Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';

import type { FileStorage } from '@/types/files';
import { normalizePrintedText } from '@/utils/report/printableText';

import { loadFontkit } from './loadLibraries';

const MISSING_GLYPH_SUBSTITUTE = '□';
const ASCII_CHARACTERS = /[\n -~]/g;

type FontSource = { fileName: string; features?: Record<string, boolean> };

/** Every weight of Inter has the same characters. Fraunces has few, so it never sets user text. */
const FONT_SOURCES = {
  regular: { fileName: 'Inter-Regular.ttf' },
  semiBold: { fileName: 'Inter-SemiBold.ttf' },
  figures: { fileName: 'Inter-Medium.ttf', features: { tnum: true } },
  // This stylistic set tells 0 from O, and I from l.
  serial: { fileName: 'Inter-Medium.ttf', features: { ss02: true } },
  display: { fileName: 'Fraunces-SemiBold.ttf' },
} satisfies Record<string, FontSource>;

export type FontName = keyof typeof FONT_SOURCES;

type Glyph = { hexCode: string; widthEm: number };

export type PdfFont = {
  reference: PDFRef;
  canPrint: (text: string) => boolean;
  /** Returns a box for a character that the font lacks. */
  getGlyph: (character: string) => Glyph;
  /** Returns the offset of a combining `mark` from the end of its `letter`. */
  getMarkOffset: (letter: string, mark: string) => { xEm: number; yEm: number };
};

const parseFont = async (fontBytes: Uint8Array): Promise<Font> => {
  const font = (await loadFontkit()).create(fontBytes);
  if (!('hasGlyphForCodePoint' in font)) {
    throw new Error('fontBytes is a font collection; expected a single font');
  }
  return font;
};

const hasGlyph = (font: Font, character: string): boolean =>
  font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

/** Centers `mark` on `letter`, and raises an accent above a tall letter. */
const calculateMarkOffset = (font: Font, letter: string, mark: string) => {
  const base = font.glyphForCodePoint(letter.codePointAt(0) ?? 0);
  const box = font.glyphForCodePoint(mark.codePointAt(0) ?? 0)?.bbox;
  if (!base || !box) {
    return { xEm: 0, yEm: 0 };
  }
  const x = -(base.advanceWidth + box.minX + box.maxX) / 2;
  const y = box.minY > 0 ? Math.max(base.bbox.maxY - font.xHeight, 0) : 0;
  return { xEm: x / font.unitsPerEm, yEm: y / font.unitsPerEm };
};

const embedFont = async (
  document: PDFDocument,
  fileStorage: FileStorage,
  { fileName, features }: FontSource,
): Promise<PdfFont> => {
  const bytes = await fileStorage.readFontAsset(fileName);
  const parsedFont = await parseFont(bytes);
  // fontkit adds its default features to the object that it receives.
  const font = await document.embedFont(bytes, {
    subset: true,
    features: { ...features },
  });

  const createGlyph = (character: string): Glyph => ({
    hexCode: font.encodeText(character).asString(),
    widthEm: font.widthOfTextAtSize(character, 1),
  });
  // Shaping is slow, and these scripts have no contextual forms, so each character is shaped once.
  const glyphs = new Map<string, Glyph>();

  return {
    reference: font.ref,
    canPrint: text =>
      [...normalizePrintedText(text)].every(character =>
        hasGlyph(parsedFont, character),
      ),
    getGlyph: character => {
      let glyph = glyphs.get(character);
      if (glyph === undefined) {
        glyph = createGlyph(
          hasGlyph(parsedFont, character)
            ? character
            : MISSING_GLYPH_SUBSTITUTE,
        );
        glyphs.set(character, glyph);
      }
      return glyph;
    },
    getMarkOffset: (letter, mark) =>
      calculateMarkOffset(parsedFont, letter, mark),
  };
};

export const embedFonts = async (
  document: PDFDocument,
  fileStorage: FileStorage,
): Promise<Record<FontName, PdfFont>> => {
  const embedByName = (name: FontName) =>
    embedFont(document, fileStorage, FONT_SOURCES[name]);
  return {
    regular: await embedByName('regular'),
    semiBold: await embedByName('semiBold'),
    figures: await embedByName('figures'),
    serial: await embedByName('serial'),
    display: await embedByName('display'),
  };
};

/** Returns each distinct character of `texts` that would print as a box. */
export const findUnprintableCharacters = async (
  fileStorage: FileStorage,
  texts: (string | null)[],
): Promise<string[]> => {
  const text = normalizePrintedText(texts.join(' '));
  const characters = [...new Set(text.replace(ASCII_CHARACTERS, ''))];
  if (characters.length === 0) {
    return [];
  }
  const font = await parseFont(
    await fileStorage.readFontAsset(FONT_SOURCES.regular.fileName),
  );
  return characters.filter(character => !hasGlyph(font, character));
};
