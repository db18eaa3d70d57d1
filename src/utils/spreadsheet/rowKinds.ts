import type { Column } from '@/types/spreadsheet';

import { hasValue } from './cellText';
import { extractCurrencies } from './currencies';
import { matchHeader } from './headers';
import { createTotalDetector } from './totalRows';
import type { TypeMatcher } from './typeMatching';
import { getPhraseKey } from './vocabulary';

export type RowKind =
  'item' | 'total' | 'heading' | 'comment' | 'repeatedHeader' | 'otherHeader';

const COMMENT =
  /^(# |\/\/|\*|(notes?|source):|(generated|exported|printed|last updated|updated|end of):? |page \d|\(?\d+ (items|rows|records)\b)/i;
/** In a narrower sheet, a row with one cell is an ordinary item. */
export const MIN_TABLE_COLUMN_COUNT = 3;

/** True for the `=====` of a ruled line, and the `(USD)` of a row of units. */
const isRuleOrUnit = (cell: string): boolean =>
  getPhraseKey(extractCurrencies(cell).remainder) === '';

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
  const isHeading = (cell: string) => {
    const match = matchType(cell);
    return match !== null && (match.isExact || /[^s]s:?$/i.test(cell));
  };

  return cells => {
    const values = cells.filter(hasValue);
    const [firstValue] = values;
    if (firstValue === undefined || values.every(isRuleOrUnit)) {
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
    return isInFirstColumn && isHeading(firstValue) ? 'heading' : 'item';
  };
};
