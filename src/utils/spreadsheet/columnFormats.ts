import type {
  Column,
  ColumnFormat,
  FormatQuestion,
  ImportChoices,
  SheetRow,
} from '@/types/spreadsheet';

import {
  findDecimalSeparator,
  getAmbiguousSeparator,
  SEPARATOR_ROLES,
} from './amounts';
import { unescapeCellText } from './cellText';
import {
  DATE_ORDERS,
  listDateReadings,
  type DateReadings,
} from './dateReadings';
import { isAmountField, isDateField } from './fields';
import { isAnswered } from './questions';

type Cell = { rowNumber: number; text: string };

/** With a `question`, `format` is provisional. */
type Detection = { format: ColumnFormat; question?: FormatQuestion };

/** Receives a column row by row, so that the caller can yield to the UI between rows. */
type FormatDetector = {
  column: Column;
  addRow: (row: SheetRow) => void;
  getDetection: () => Detection;
};

const getCell = ({ rowNumber, cells }: SheetRow, column: Column): Cell => ({
  rowNumber,
  text: unescapeCellText(cells[column.index] ?? ''),
});

/** The detectors of a sheet share `sheetSeparators`, which serves a column that proves no decimal separator. */
const createAmountDetector = (
  column: Column,
  sheetSeparators: Set<string>,
): FormatDetector => {
  const ambiguousCells: Cell[] = [];
  const decimalSeparators = new Set<string>();
  let hasThreeDecimals = false;

  const addRow = (row: SheetRow) => {
    const cell = getCell(row, column);
    const decimalSeparator = findDecimalSeparator(cell.text);
    if (decimalSeparator !== undefined) {
      decimalSeparators.add(decimalSeparator);
      sheetSeparators.add(decimalSeparator);
    }
    if (getAmbiguousSeparator(cell.text) !== undefined) {
      ambiguousCells.push(cell);
    }
    hasThreeDecimals ||= /(^0|\d{4})[.,]\d{3}$/.test(cell.text);
  };

  const isProvenThousands = ({ text }: Cell) => {
    const separators =
      decimalSeparators.size > 0 ? decimalSeparators : sheetSeparators;
    return (
      separators.size === 1 &&
      !separators.has(getAmbiguousSeparator(text) ?? '')
    );
  };

  const getDetection = (): Detection => {
    const example = ambiguousCells.find(cell => !isProvenThousands(cell));
    if (example === undefined) {
      return { format: 'thousands' };
    }
    if (hasThreeDecimals && decimalSeparators.size === 1) {
      return { format: 'decimal' };
    }
    const digits = Number(example.text.replace(/\D/g, ''));
    const options = SEPARATOR_ROLES.map(format => ({
      format,
      cents: format === 'thousands' ? digits * 100 : Math.round(digits / 10),
    }));
    return {
      format: 'thousands',
      question: { kind: 'amount', column, ...example, options },
    };
  };

  return { column, addRow, getDetection };
};

const createDateDetector = (column: Column, today: string): FormatDetector => {
  const dateCells: (Cell & { readings: DateReadings })[] = [];

  const addRow = (row: SheetRow) => {
    const cell = getCell(row, column);
    const readings = cell.text && listDateReadings(cell.text, today);
    if (readings && DATE_ORDERS.some(order => readings[order] !== null)) {
      dateCells.push({ ...cell, readings });
    }
  };

  const getDetection = (): Detection => {
    const consistentOrders = DATE_ORDERS.filter(order =>
      dateCells.every(({ readings }) => readings[order] !== null),
    );
    const orders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;
    const [format = 'monthFirst'] = orders;

    for (const { readings, ...cell } of dateCells) {
      const options = orders.flatMap(order => {
        const date = readings[order];
        return date === null ? [] : { format: order, date };
      });
      if (options.some(({ date }) => date !== options[0]?.date)) {
        return { format, question: { kind: 'date', column, ...cell, options } };
      }
    }
    return { format };
  };

  return { column, addRow, getDetection };
};

export const createDetectors = (
  columns: Column[],
  today: string,
): FormatDetector[] => {
  const sheetSeparators = new Set<string>();
  return columns.flatMap(column => {
    if (isAmountField(column.target)) {
      return createAmountDetector(column, sheetSeparators);
    }
    return isDateField(column.target) ? createDateDetector(column, today) : [];
  });
};

/** Call it once every detector has received every row. */
export const resolveFormats = (
  detectors: FormatDetector[],
  answers: ImportChoices['formats'],
): { formats: ImportChoices['formats']; questions: FormatQuestion[] } => {
  const formats = { ...answers };
  const questions: FormatQuestion[] = [];
  for (const { column, getDetection } of detectors) {
    const { format, question } = getDetection();
    if (question) {
      questions.push(question);
    }
    if (!question || !isAnswered(question, answers)) {
      formats[column.index] = format;
    }
  }
  return { formats, questions };
};
