import type { PDFImage } from '@cantoo/pdf-lib';

import type { DeviceLocale } from '@/types/platform';
import { toCalendarDate } from '@/utils/dates';
import { createFormatters, type Formatters } from '@/utils/formatters';

import type { AppServices } from '../../appServices';
import { findPhotoFile } from '../../files/photoFiles';
import { getEffectiveCurrencyCode } from '../../repositories/currency';

import { loadFontkit, loadPdfLib } from './loadLibraries';
import { embedFonts, type FontName, type PdfFont } from './pdfFonts';
import { createPdfPage, PAGE_MARGIN, type PdfPage } from './pdfPage';
import { createTextBlock, type TextBlock, type TextStyle } from './textBlocks';

const LETTER_PAPER_REGION = /-(US|CA|MX|PH|CL|CO)(-|$)/;
const PHOTO_QUALITY = 70;
const FALLBACK_LANGUAGE_TAG = 'en-GB';

type PdfOptions = { title: string; isLandscape?: boolean };

export type PdfWriter = {
  /** The size inside the margins, in points. */
  width: number;
  height: number;
  today: string;
  formatters: Formatters;
  fonts: Record<FontName, PdfFont>;
  pages: PdfPage[];
  addPage: () => PdfPage;
  layoutText: (text: string, style: TextStyle, width: number) => TextBlock;
  /** Returns null for a photo that has not been downloaded. */
  embedPhoto: (
    mediaKey: string,
    maxEdgePixels: number,
  ) => Promise<PDFImage | null>;
  saveToFile: (path: string) => Promise<void>;
};

/** Uses English dates and numbers where the locale writes them in a script that `font` lacks. */
const createPrintableFormatters = (
  font: PdfFont,
  locale: DeviceLocale,
  currencyCode: string,
): Formatters => {
  const formatters = createFormatters(locale, currencyCode);
  const sample =
    formatters.formatDate('2000-01-01', 'long') +
    formatters.formatMoney(123_456_789);
  return font.canPrint(sample)
    ? formatters
    : createFormatters(
        { ...locale, languageTag: FALLBACK_LANGUAGE_TAG },
        currencyCode,
      );
};

const readResizedPhoto = async (
  services: AppServices,
  mediaKey: string,
  maxEdgePixels: number,
): Promise<Uint8Array | null> => {
  const { fileStorage, imageResizer } = services;
  const photoPath = await findPhotoFile(services, mediaKey, 'full');
  if (photoPath === null) {
    return null;
  }
  const { path } = await imageResizer.resizeToJpeg(photoPath, {
    maxEdgePixels,
    quality: PHOTO_QUALITY,
  });
  return fileStorage
    .readBytes(path)
    .finally(() => fileStorage.deletePath(path));
};

export const createPdfWriter = async (
  services: AppServices,
  { title, isLandscape = false }: PdfOptions,
): Promise<PdfWriter> => {
  const { fileStorage, recordStore, locale, clock } = services;
  const pdfLib = await loadPdfLib();
  const document = await pdfLib.PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(await loadFontkit());
  document.setTitle(title);
  document.setCreator('Tonecase');
  document.setCreationDate(new Date(clock.now()));

  const fonts = await embedFonts(document, fileStorage);
  const currencyCode = await getEffectiveCurrencyCode(recordStore, locale);
  const [shortEdge, longEdge] = LETTER_PAPER_REGION.test(locale.languageTag)
    ? pdfLib.PageSizes.Letter
    : pdfLib.PageSizes.A4;
  const [pageWidth, pageHeight] = isLandscape
    ? [longEdge, shortEdge]
    : [shortEdge, longEdge];
  const pages: PdfPage[] = [];

  return {
    width: pageWidth - 2 * PAGE_MARGIN,
    height: pageHeight - 2 * PAGE_MARGIN,
    today: toCalendarDate(clock.now()),
    formatters: createPrintableFormatters(fonts.regular, locale, currencyCode),
    fonts,
    pages,
    addPage: () => {
      pages.at(-1)?.flush();
      const page = createPdfPage(
        pdfLib,
        document.addPage([pageWidth, pageHeight]),
      );
      pages.push(page);
      return page;
    },
    layoutText: (text, style, width) =>
      createTextBlock(fonts[style.font], text, style, width),
    embedPhoto: async (mediaKey, maxEdgePixels) => {
      const bytes = await readResizedPhoto(services, mediaKey, maxEdgePixels);
      return bytes && document.embedJpg(bytes);
    },
    saveToFile: async path => {
      pages.forEach(page => page.flush());
      await fileStorage.writeBytes(path, await document.save());
    },
  };
};
