import type { FormatQuestion, ImportChoices, Sheet } from '@/types/spreadsheet';

import { quoteCell } from './cellText';

export const createDefaultChoices = ({ hasHeader }: Sheet): ImportChoices => ({
  hasHeader,
  targets: {},
  formats: {},
  types: [],
});

/** An answer stops applying when its column is remapped from dates to amounts, or back. */
export const isAnswered = (
  { column, options }: FormatQuestion,
  formats: ImportChoices['formats'],
): boolean => options.some(({ format }) => format === formats[column.index]);

export const describeQuestion = ({
  kind,
  column,
  rowNumber,
  text,
  options,
}: FormatQuestion): { title: string; detail: string } => {
  const dateTitle = options.some(({ format }) => format === 'yearFirst')
    ? 'Which part of the date comes first?'
    : 'Does the day or the month come first?';
  return {
    title: kind === 'date' ? dateTitle : 'Are these thousands or decimals?',
    detail: `Row ${rowNumber} has ${quoteCell(text)} under ${quoteCell(column.label)}. Your answer applies to the whole column.`,
  };
};
