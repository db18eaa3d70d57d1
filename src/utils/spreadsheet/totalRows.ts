import type { Column } from '@/types/spreadsheet';

import { readAmount } from './amounts';
import { hasValue } from './cellText';
import { extractCurrencies } from './currencies';
import { isAmountField, isDateField, isModelField } from './fields';
import type { TypeMatcher } from './typeMatching';
import { splitWords } from './vocabulary';

const TOTAL_WORD =
  /\b((sub|sous)?total(s|e|es)?|totaal|sum|(zwischen|gesamt)?summe|gesamt(wert)?|insgesamt|average)\b/i;
/** Words that accompany a total's label, as in `Grand total` and `Total value (12 items)`. */
const TOTAL_QUALIFIER =
  /^(\d+|grand|sub|sous|general|overall|of|all|items?|gear|collection|value|cost|paid|spent|price|purchase|estimated|insured|worth|amount)$/;
const ITEM_COUNT = /^\(?\d+ (items?|pieces|pcs|instruments|rows)\)?$/i;

const isTotalLabel = (cell: string): boolean =>
  /sub-?total/i.test(cell) ||
  cell.endsWith(':') ||
  splitWords(extractCurrencies(cell).remainder).every(
    word => TOTAL_WORD.test(word) || TOTAL_QUALIFIER.test(word),
  );

const isFigure = (cell: string): boolean =>
  ITEM_COUNT.test(cell) ||
  cell.startsWith('=') ||
  !/[a-z]/i.test(extractCurrencies(cell).remainder);

const readCents = (cell = ''): number => {
  const result = readAmount(cell, 'thousands');
  return 'cents' in result ? result.cents : 0;
};

/** Returns a function that must receive the rows in order, because it keeps running sums. */
export const createTotalDetector = (
  columns: Column[],
  matchType: TypeMatcher,
): ((cells: string[]) => boolean) => {
  const sums = columns
    .filter(({ target }) => isAmountField(target))
    .map(({ index }) => ({ index, sectionCents: 0, sheetCents: 0 }));
  let summedRowCount = 0;

  const equalsRunningSum = (cells: string[]) =>
    summedRowCount > 1 &&
    sums.some(({ index, sectionCents, sheetCents }) => {
      const cents = readCents(cells[index]);
      return cents > 0 && (cents === sectionCents || cents === sheetCents);
    });

  const isTypeTotal = (label: string) => {
    const subject = label.replace(TOTAL_WORD, '').trim();
    return /[^s]s$/i.test(subject) && matchType(subject) !== null;
  };

  const isTotal = (cells: string[]) => {
    const values = cells.filter(hasValue);
    const label = values.find(cell => TOTAL_WORD.test(cell));
    if (!values.every(cell => cell === label || isFigure(cell))) {
      // Other text makes it an item, unless that is a remark beside a correct sum.
      return (
        label !== undefined &&
        label === values[0] &&
        isTotalLabel(label) &&
        equalsRunningSum(cells)
      );
    }
    if (label !== undefined && isTotalLabel(label)) {
      return true;
    }
    const identifyingCells = columns
      .filter(
        ({ target }) =>
          isModelField(target) || isDateField(target) || target === 'serial',
      )
      .map(({ index }) => cells[index] ?? '')
      .filter(hasValue);
    if (identifyingCells.some(cell => cell !== label)) {
      return false;
    }
    if (label === undefined) {
      return equalsRunningSum(cells);
    }
    // As a model, `Amps total` is a total, but `Total Sonic Annihilation` is a pedal.
    return (
      identifyingCells.length === 0 ||
      isTypeTotal(label) ||
      equalsRunningSum(cells)
    );
  };

  return cells => {
    const isTotalRow = isTotal(cells);
    for (const sum of sums) {
      const cents = isTotalRow ? 0 : readCents(cells[sum.index]);
      sum.sectionCents = isTotalRow ? 0 : sum.sectionCents + cents;
      sum.sheetCents += cents;
    }
    summedRowCount += 1;
    return isTotalRow;
  };
};
