import type * as fontkit from '@cantoo/fontkit';
import type * as pdfLib from '@cantoo/pdf-lib';

// Other modules import only types from these libraries, so that launch does not evaluate them.

export type PdfLib = typeof pdfLib;

/** fontkit uses both globals while it loads, and Hermes has neither. */
const installPolyfills = async (): Promise<void> => {
  if (!('TextDecoder' in globalThis)) {
    const { TextDecoder } = await import('@exodus/bytes/encoding-lite.js');
    Object.assign(globalThis, { TextDecoder });
  }
  if (!('structuredClone' in globalThis)) {
    const { default: structuredClone } =
      await import('@ungap/structured-clone');
    Object.assign(globalThis, { structuredClone });
  }
};

export const loadFontkit = async (): Promise<typeof fontkit> => {
  await installPolyfills();
  return import('@cantoo/fontkit');
};

export const loadPdfLib = async (): Promise<PdfLib> => {
  await installPolyfills();
  return import('@cantoo/pdf-lib');
};
