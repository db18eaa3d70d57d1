import type { Column } from '@/types/spreadsheet';

import { readAmount } from './amounts';
import { hasValue } from './cellText';
import { extractCurrencies } from './currencies';
import { isAmountField, isDateField, isModelField } from './fields';
import { matchHeader } from './headers';
import type { TypeMatcher } from './typeMatching';
import { getPhraseKey, splitWords } from './vocabulary';

export type RowKind =
  'item' | 'total' | 'heading' | 'comment' | 'repeatedHeader' | 'otherHeader';

const TOTAL_WORD =
  /\b((sub|sous)?total(s|e|es)?|totaal|sum|(zwischen|gesamt)?summe|gesamt(wert)?|insgesamt|average)\b/i;
/** Words that accompany a total's label, as in `Grand total` and `Total value (12 items)`. */
const TOTAL_QUALIFIER =
  /^(\d+|grand|sub|sous|general|overall|of|all|items?|gear|collection|value|cost|paid|spent|price|purchase|estimated|insured|worth|amount)$/;
const ITEM_COUNT = /^\(?\d+ (items?|pieces|pcs|instruments|rows)\)?$/i;
const COMMENT =
  /^(# |\/\/|\*|(notes?|source):|(generated|exported|printed|last updated|updated|end of) |page \d|\(?\d+ (items|rows|records)\b)/i;
const MIN_TABLE_COLUMN_COUNT = 3;

const isTotalLabel = (cell: string): boolean =>
  splitWords(extractCurrencies(cell).remainder).every(
    word => TOTAL_WORD.test(word) || TOTAL_QUALIFIER.test(word),
  );

const readCents = (cell = ''): number | null => {
  const result = readAmount(cell, 'thousands');
  return 'cents' in result ? result.cents : null;
};

const isFigure = (cell: string): boolean =>
  ITEM_COUNT.test(cell) ||
  cell.startsWith('=') ||
  !/[a-z]/i.test(extractCurrencies(cell).remainder);

/** Returns a function that must receive the rows in order, because it compares totals with sums. */
export const createRowClassifier = (
  headers: string[],
  columns: Column[],
  matchType: TypeMatcher,
): ((cells: string[]) => RowKind) => {
  const headerKeys = headers.map(getPhraseKey);
  const modelColumns = columns.filter(({ target }) => isModelField(target));
  const amountColumns = columns.filter(({ target }) => isAmountField(target));
  const itemOnlyColumns = columns.filter(
    ({ target }) => isDateField(target) || target === 'serial',
  );
  let sectionRows: string[][] = [];

  const equalsSectionSum = (cells: string[]) => {
    const rows = sectionRows;
    sectionRows = [];
    return amountColumns.some(({ index }) => {
      const sum = rows.reduce(
        (cents, row) => cents + (readCents(row[index]) ?? 0),
        0,
      );
      return rows.length > 1 && sum > 0 && sum === readCents(cells[index]);
    });
  };

  const isTotal = (cells: string[], values: string[]) => {
    const label = values.find(cell => TOTAL_WORD.test(cell));
    if (!label || !values.every(cell => cell === label || isFigure(cell))) {
      return false;
    }
    const hasOtherValue = ({ index }: Column) =>
      cells[index] !== label && hasValue(cells[index] ?? '');
    if (isTotalLabel(label) || /sub-?total/i.test(label)) {
      return true;
    }
    if ([...modelColumns, ...itemOnlyColumns].some(hasOtherValue)) {
      return false;
    }
    // As a model, `Amps total` is a total, but `Total Sonic Annihilation` is a pedal.
    return (
      !modelColumns.some(({ index }) => cells[index] === label) ||
      (/^\S+s$/i.test(label.replace(TOTAL_WORD, '').trim()) &&
        matchType(label) !== null) ||
      equalsSectionSum(cells)
    );
  };

  const getRowKind = (cells: string[]): RowKind => {
    const values = cells.filter(hasValue);
    const [firstValue] = values;
    if (firstValue === undefined) {
      return 'comment';
    }
    if (isTotal(cells, values)) {
      return 'total';
    }
    if (
      values.length >= Math.min(columns.length, 2) &&
      cells.every(
        (cell, index) => !cell || getPhraseKey(cell) === headerKeys[index],
      )
    ) {
      return 'repeatedHeader';
    }
    if (values.length >= MIN_TABLE_COLUMN_COUNT && values.every(matchHeader)) {
      return 'otherHeader';
    }
    if (values.length > 1 || columns.length < MIN_TABLE_COLUMN_COUNT) {
      return 'item';
    }
    if (COMMENT.test(firstValue)) {
      return 'comment';
    }
    // `Basses` is a heading, but `Jazz Bass` is an item that has only a model.
    const typeMatch = matchType(firstValue);
    const isHeading =
      cells[0] === firstValue &&
      typeMatch !== null &&
      (typeMatch.isExact || /[^s]s:?$/i.test(firstValue));
    return isHeading ? 'heading' : 'item';
  };

  return cells => {
    const kind = getRowKind(cells);
    if (kind === 'item') {
      sectionRows.push(cells);
    } else if (kind === 'total') {
      sectionRows = [];
    }
    return kind;
  };
};
