import type Papa from 'papaparse';

import { SpreadsheetError, type SheetRow } from '@/types/spreadsheet';
import { countNamedFields } from '@/utils/spreadsheet/headers';

import { reportProgress, type Progress } from '../chunkedWork';

export const MAX_ROW_COUNT = 50_000;
export const MAX_TITLE_ROW_COUNT = 30;

const DELIMITERS = ['\t', ';', ',', '|'];
const DETECTION_LENGTH = 20_000;
const BATCH_ROW_COUNT = 5000;
/** Excel hides this line, so it has no row number. */
const DELIMITER_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const UNPADDED_OPENING_QUOTE = /(^|[\n\t,;|])"/;

/**
 * Prefers the delimiter that reveals a header, then the one that gives the most rows of one width.
 * Papa's own guess is misled by title rows and decimal commas.
 */
const detectDelimiter = (parser: typeof Papa, text: string): string => {
  const scores = DELIMITERS.map(delimiter => {
    const { data } = parser.parse<string[]>(text.slice(0, DETECTION_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const rows = data
      .slice(0, MAX_TITLE_ROW_COUNT)
      .filter(cells => cells.length > 1);
    const countRowsOfWidth = ({ length }: string[]) =>
      rows.filter(cells => cells.length === length).length;
    return {
      delimiter,
      fieldCount: Math.max(0, ...rows.map(countNamedFields)),
      rowCount: Math.max(0, ...rows.map(countRowsOfWidth)),
    };
  });
  const [best] = scores
    .filter(({ rowCount }) => rowCount > 0)
    .sort(
      (first, second) =>
        second.fieldCount - first.fieldCount ||
        second.rowCount - first.rowCount,
    );
  return best?.delimiter ?? ',';
};

/** Papa takes the quotes of a hand-typed `a, "b, c"` as text, because a space precedes them. */
const removePaddingBeforeQuotes = (text: string): string =>
  UNPADDED_OPENING_QUOTE.test(text) ? text : text.replace(/([,;]) +"/g, '$1"');

/** Returns the non-blank rows. It stops reading soon after `MAX_ROW_COUNT` is exceeded. */
export const parseRows = async (
  fileText: string,
  progress: Progress,
): Promise<SheetRow[]> => {
  const { default: parser } = await import('papaparse');
  const text = removePaddingBeforeQuotes(fileText.replace(/\r\r?\n|\r/g, '\n'));
  const [delimiterLine = '', delimiter = detectDelimiter(parser, text)] =
    DELIMITER_LINE.exec(text) ?? [];

  const rows: SheetRow[] = [];
  let offset = delimiterLine.length;
  let rowNumber = 1;
  while (
    offset < text.length &&
    rows.length <= MAX_ROW_COUNT + MAX_TITLE_ROW_COUNT
  ) {
    const { data, errors, meta } = parser.parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: BATCH_ROW_COUNT,
      // Fast mode would split all the remaining text for each batch.
      fastMode: false,
    });
    const [quoteError] = errors;
    if (quoteError) {
      throw new SpreadsheetError(
        `Row ${rowNumber + (quoteError.row ?? 0)} has a quotation mark (") that isn’t closed at the end of its cell. Fix that row, then import the file again.`,
      );
    }
    for (const rawCells of data) {
      const cells = rawCells.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells });
      }
      rowNumber += 1;
    }
    offset = meta.truncated ? offset + meta.cursor : text.length;
    await reportProgress(progress, offset / text.length);
  }
  return rows;
};
