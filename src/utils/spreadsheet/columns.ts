import type {
  Column,
  ColumnTarget,
  ImportChoices,
  SheetRow,
} from '@/types/spreadsheet';

import { groupByKey } from '../collections';

import { readAmount } from './amounts';
import { hasValue } from './cellText';
import { isWrittenDate } from './dateReadings';
import { isField, isModelField } from './fields';
import {
  matchFallbackNameHeader,
  matchHeader,
  type HeaderMatch,
} from './headers';

const SAMPLE_COUNT = 3;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

type UnmappedColumn = Omit<Column, 'target'>;

const getColumnLetters = (index: number): string =>
  index < 0
    ? ''
    : getColumnLetters(Math.floor(index / ALPHABET.length) - 1) +
      ALPHABET.charAt(index % ALPHABET.length);

/** Omits columns that have neither a header nor a value. */
const listColumns = (headers: string[], rows: SheetRow[]): UnmappedColumn[] => {
  const columns = headers.map((header, index): UnmappedColumn => ({
    index,
    label:
      header.replace(/\s+/g, ' ').replace(/:$/, '') ||
      `Column ${getColumnLetters(index)}`,
    sampleValues: [],
  }));
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const samples = columns[index]?.sampleValues;
      if (samples && samples.length < SAMPLE_COUNT && hasValue(cell)) {
        samples.push(cell);
      }
    });
  }
  return columns.filter(
    ({ index, sampleValues }) => headers[index] || sampleValues.length > 0,
  );
};

/** Excludes 0 and 1, which may mean no and yes, and numbers that may be a year or a date. */
const isEvidentAmount = (cell: string): boolean =>
  !/^([01]|(19|20)\d\d(\d{4})?|\d{5}(\.\d+)?)$/.test(cell) &&
  'cents' in readAmount(cell, 'thousands');

/** `Sold` and `Bought` can each head dates or amounts, so the values decide. */
const matchColumn = ({ label, sampleValues }: UnmappedColumn): HeaderMatch => {
  const match = matchHeader(label);
  const rank = Number.MAX_SAFE_INTEGER;
  if (match?.value === 'status' && sampleValues.some(isWrittenDate)) {
    return { value: 'soldDate', rank };
  }
  if (match?.value === 'status' && sampleValues.some(isEvidentAmount)) {
    return { value: 'soldPrice', rank };
  }
  if (
    /^(bought|purchased)$/i.test(label) &&
    sampleValues.some(isEvidentAmount)
  ) {
    return { value: 'purchasePrice', rank };
  }
  return match;
};

/** Gives each field to its best column: one with values, then the closest header, then the first. */
const assignFields = (
  columns: UnmappedColumn[],
  getMatch: (column: UnmappedColumn) => HeaderMatch,
): [number, ColumnTarget][] => {
  const candidates = columns
    .flatMap(column => {
      const match = getMatch(column);
      const isEmpty = column.sampleValues.length === 0;
      return match ? { ...match, index: column.index, isEmpty } : [];
    })
    .sort(
      (first, second) =>
        Number(first.isEmpty) - Number(second.isEmpty) ||
        first.rank - second.rank ||
        first.index - second.index,
    );
  return [...groupByKey(candidates, candidate => candidate.value)].map(
    ([field, [best]]) => [best.index, field],
  );
};

/** A column that numbers the items does not name them, even with `G-001` or a footer in it. */
const isItemNumberColumn = ({ label, sampleValues }: UnmappedColumn): boolean =>
  label.includes('#') ||
  /^0*1\.?$/.test(sampleValues[0] ?? '') ||
  sampleValues.every(value => /^\d+$/.test(value));

const matchNameColumn = (column: UnmappedColumn): HeaderMatch =>
  isItemNumberColumn(column)
    ? undefined
    : matchFallbackNameHeader(column.label);

const matchTypeColumn = ({ label }: UnmappedColumn): HeaderMatch =>
  /^(in)?strumento?$/i.test(label) ? { value: 'type', rank: 0 } : undefined;

/** `Instrument` heads the names in a sheet that has no model column, and otherwise the types. */
const suggestTargets = (
  columns: UnmappedColumn[],
): Map<number, ColumnTarget> => {
  const assignments = assignFields(columns, matchColumn);
  const targets = assignments.map(([, target]) => target);
  if (!targets.some(isModelField)) {
    assignments.push(...assignFields(columns, matchNameColumn));
  } else if (!targets.includes('type')) {
    assignments.push(...assignFields(columns, matchTypeColumn));
  }
  return new Map(assignments);
};

/** `chosenTargets` override the targets that the headers suggest. */
export const mapColumns = (
  headers: string[],
  rows: SheetRow[],
  chosenTargets: ImportChoices['targets'],
): Column[] => {
  const columns = listColumns(headers, rows);
  const suggestedTargets = suggestTargets(columns);
  return columns.map(column => ({
    ...column,
    target:
      chosenTargets[column.index] ??
      suggestedTargets.get(column.index) ??
      'extra',
  }));
};

/** The column that held the field until now is kept in the notes. */
export const reassignColumn = (
  columns: Column[],
  columnIndex: number,
  target: ColumnTarget,
): ImportChoices['targets'] => {
  const previousColumn = columns.find(column => column.target === target);
  return previousColumn && isField(target)
    ? { [previousColumn.index]: 'extra', [columnIndex]: target }
    : { [columnIndex]: target };
};
