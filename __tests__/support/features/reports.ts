import { inflateSync } from 'node:zlib';

import {
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFObject,
  type PDFPage,
  type PDFRawStream,
} from '@cantoo/pdf-lib';

import type { TestServices } from '../app/createTestServices';

const readStream = (stream: PDFObject | undefined) =>
  inflateSync((stream as PDFRawStream).contents).toString('latin1');

/** Maps glyph codes to text through the font's ToUnicode table, as a PDF viewer does. */
const readCharacterMap = (font: PDFDict) => {
  const table = readStream(font.lookup(PDFName.of('ToUnicode')));
  const entries = [...table.matchAll(/<(\w{4})> <(\w+)>/g)];
  return new Map(
    entries.map(([, code, utf16]) => [
      code,
      Buffer.from(utf16!, 'hex').swap16().toString('utf16le'),
    ]),
  );
};

const readPageLines = ({ node }: PDFPage) => {
  const { Font } = node.normalizedEntries();
  const characterMaps = new Map(
    Font.keys().map(key => [
      key.asString(),
      readCharacterMap(Font.lookup(key, PDFDict)),
    ]),
  );
  const content = node
    .lookup(PDFName.of('Contents'), PDFArray)
    .asArray()
    .map(reference => node.context.lookup(reference))
    .filter(stream => stream && 'contents' in stream)
    .map(readStream)
    .join('');

  const lines: string[] = [];
  let characterMap = new Map<string | undefined, string>();
  for (const [, fontKey, codes] of content.matchAll(
    /(\/\S+) \S+ Tf|<(\w+)> Tj/g,
  )) {
    if (fontKey) {
      characterMap = characterMaps.get(fontKey)!;
    } else {
      lines.push(codes!.replace(/\w{4}/g, code => characterMap.get(code)!));
    }
  }
  return lines;
};

/** Parses the file that was shared last. */
export const readSharedPdf = async ({ shareSheet }: TestServices) => {
  const document = await PDFDocument.load(
    shareSheet.sharedFiles.at(-1)!.bytes,
    { parseSpeed: ParseSpeeds.Fastest },
  );
  const pages = document.getPages();
  return {
    pageCount: pages.length,
    pageSize: pages[0]!.getSize(),
    lines: pages.flatMap(readPageLines),
    photoCount: pages.flatMap(({ node }) =>
      node.normalizedEntries().XObject.keys(),
    ).length,
  };
};
