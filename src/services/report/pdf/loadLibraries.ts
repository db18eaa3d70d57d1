import type * as fontkit from '@cantoo/fontkit';
import type * as pdfLib from '@cantoo/pdf-lib';

import { installStructuredClone, installTextDecoder } from '../../polyfills';

// Other modules import only types from these libraries, so that launch does not evaluate them.

export type PdfLib = typeof pdfLib;

/** fontkit uses both globals while it loads, and Hermes has neither. */
const installPolyfills = async (): Promise<void> => {
  await installTextDecoder();
  await installStructuredClone();
};

export const loadFontkit = async (): Promise<typeof fontkit> => {
  await installPolyfills();
  return import('@cantoo/fontkit');
};

export const loadPdfLib = async (): Promise<PdfLib> => {
  await installPolyfills();
  return import('@cantoo/pdf-lib');
};
