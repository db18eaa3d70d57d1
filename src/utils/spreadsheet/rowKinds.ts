import type { Column, SheetRow } from '@/types/spreadsheet';

import { hasValue } from './cellText';
import { extractCurrencies } from './currencies';
import { matchHeader } from './headers';
import { isSoldLabel } from './keywordValues';
import { createTotalDetector } from './totalRows';
import type { TypeMatcher } from './typeMatching';
import { getPhraseKey } from './vocabulary';

export type RowKind =
  | 'item'
  | 'total'
  | 'heading'
  | 'label'
  | 'comment'
  | 'repeatedHeader'
  | 'otherHeader';

const COMMENT =
  /^(# |\/\/|\*|(notes?|source):|(generated|exported|printed|last updated|updated|end of):? |page \d|\(?\d+ (items|rows|records)\b)/i;
/** In a narrower sheet, a row with one cell is an ordinary item. */
export const MIN_TABLE_COLUMN_COUNT = 3;

/** True for the `=====` of a ruled line, a unit such as `(USD)`, and a template's `FALSE` or `$0.00`. */
const isFiller = (cell: string): boolean =>
  /^(false|0*)$/.test(getPhraseKey(extractCurrencies(cell).remainder));

/** Above the header, `Basses` heads the first section, and `My guitars and amps` is a title. */
export const findFirstHeading = (
  titleRows: SheetRow[],
  matchType: TypeMatcher,
): string => {
  const text = titleRows.at(-1)?.cells.filter(Boolean).join(' ') ?? '';
  const match = matchType(text);
  return match?.isExact || (match && !text.includes(' ')) || isSoldLabel(text)
    ? text
    : '';
};

/** Returns a function that must receive the rows in order. */
export const createRowClassifier = (
  headers: string[],
  columns: Column[],
  matchType: TypeMatcher,
): ((cells: string[]) => RowKind) => {
  const headerKeys = headers.map(getPhraseKey);
  const isTotal = createTotalDetector(columns, matchType);

  const repeatsHeader = (cell: string, index: number) =>
    cell === '' || getPhraseKey(cell) === headerKeys[index];

  // `Basses` is a heading, but `Jazz Bass` is an item that has only a model.
  const isTypeHeading = (cell: string) => {
    const match = matchType(cell);
    return match !== null && (match.isExact || /[^s]s:?$/i.test(cell));
  };

  return cells => {
    const values = cells.filter(hasValue);
    const [firstValue] = values;
    if (firstValue === undefined || values.every(isFiller)) {
      return 'comment';
    }
    if (cells.every(repeatsHeader)) {
      return 'repeatedHeader';
    }
    if (values.length >= MIN_TABLE_COLUMN_COUNT && values.every(matchHeader)) {
      return 'otherHeader';
    }
    if (isTotal(cells)) {
      return 'total';
    }
    if (values.length > 1 || columns.length < MIN_TABLE_COLUMN_COUNT) {
      return 'item';
    }
    if (COMMENT.test(firstValue)) {
      return 'comment';
    }
    const isInFirstColumn = cells.indexOf(firstValue) === columns[0]?.index;
    if (
      isSoldLabel(firstValue) ||
      (isInFirstColumn && isTypeHeading(firstValue))
    ) {
      return 'heading';
    }
    return firstValue.endsWith(':') ? 'label' : 'item';
  };
};
