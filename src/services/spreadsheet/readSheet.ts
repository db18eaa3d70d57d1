import { ensureString } from 'ensure-string';

import type { PickedDocument } from '@/types/files';
import { SpreadsheetError, type Sheet } from '@/types/spreadsheet';
import { findTableStart } from '@/utils/spreadsheet/headers';

import type { Progress } from '../chunkedWork';
import { installTextDecoder } from '../polyfills';

import { MAX_ROW_COUNT, MAX_TITLE_ROW_COUNT, parseRows } from './parseRows';

const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
const MAX_COLUMN_COUNT = 500;
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|numbers|ods)$/i;
/** A zip archive (xlsx, numbers, ods) and a compound file (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const WORKBOOK_MESSAGE =
  'This is a workbook. Open it in Excel, Numbers or Google Sheets, save it as CSV, then import that file.';
const OTHER_FORMAT_START = /^\s*(%PDF|\{|\[\s*\{|<[?!a-z])/i;

const decodeText = async (bytes: Uint8Array): Promise<string> => {
  await installTextDecoder();
  return ensureString(bytes);
};

const hasWorkbookSignature = (bytes: Uint8Array): boolean =>
  WORKBOOK_SIGNATURES.some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );

/** Rejects with `SpreadsheetError` when the file is not a CSV or TSV file within the limits. */
export const readSheet = async (
  document: PickedDocument,
  readBytes: (path: string) => Promise<Uint8Array>,
  progress: Progress = {},
): Promise<Sheet> => {
  if (WORKBOOK_EXTENSION.test(document.name)) {
    throw new SpreadsheetError(WORKBOOK_MESSAGE);
  }
  if (document.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new SpreadsheetError(
      'This file is larger than 20 MB. Split it into smaller files, then import each one.',
    );
  }
  const bytes = await readBytes(document.path);
  if (hasWorkbookSignature(bytes)) {
    throw new SpreadsheetError(WORKBOOK_MESSAGE);
  }
  const text = await decodeText(bytes);
  if (text.includes('\0') || OTHER_FORMAT_START.test(text)) {
    throw new SpreadsheetError(
      'This file isn’t a spreadsheet in plain text, or it’s damaged. Choose a CSV or TSV file, or a Tonecase backup.',
    );
  }

  const rows = await parseRows(text, progress);
  const firstRows = rows.slice(0, MAX_TITLE_ROW_COUNT).map(row => row.cells);
  if (firstRows.some(cells => cells.slice(MAX_COLUMN_COUNT).some(Boolean))) {
    throw new SpreadsheetError(
      `This file has more than ${MAX_COLUMN_COUNT} columns. It needs a row for each item, and a column for each detail.`,
    );
  }
  const { rowIndex, hasHeader } = findTableStart(firstRows);
  const [firstRow, ...otherRows] = rows.slice(rowIndex);
  if (firstRow === undefined || (hasHeader && otherRows.length === 0)) {
    throw new SpreadsheetError(
      'This file has no items. It needs a row of column names, then a row for each item.',
    );
  }
  if (otherRows.length > MAX_ROW_COUNT) {
    throw new SpreadsheetError(
      'This file has more than 50,000 rows. Split it into smaller files, then import each one.',
    );
  }
  return {
    titleRows: rows.slice(0, rowIndex),
    rows: [firstRow, ...otherRows],
    hasHeader,
  };
};
