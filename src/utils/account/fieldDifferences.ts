import type { RecordEnvelope } from '@/types/records';
import { calendarDateSchema } from '@/types/records/fields';

import type { Formatters } from '../formatters';

type RecordContent = RecordEnvelope['data'];

type FieldDifference = {
  label: string;
  replacedText: string;
  currentText: string;
};

type FormatContext = {
  formatters: Formatters;
  /** The names of the records that a field can refer to. */
  namesById: ReadonlyMap<string, string>;
};

const EMPTY_TEXT = 'Not set';
const ENUM_FIELDS = ['condition', 'status', 'category', 'position', 'kind'];

/** `purchasePrice` and `very_good` become `Purchase price` and `Very good`. */
const convertToSentenceCase = (identifier: string): string =>
  identifier
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/^./, letter => letter.toUpperCase());

const getFieldLabel = (field: string): string =>
  convertToSentenceCase(field.replace(/Cents$|Id(?=s?$)/, ''));

const formatValue = (
  field: string,
  value: unknown,
  context: FormatContext,
): string => {
  const { formatters, namesById } = context;
  if (value === null || value === undefined) {
    return '';
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value === 'object') {
    return Object.values(value)
      .map(item => formatValue(field, item, context))
      .filter(Boolean)
      .join(Array.isArray(value) ? ', ' : ' ');
  }
  const text = String(value);
  if (field.endsWith('Cents')) {
    return formatters.formatMoney(Number(value));
  }
  if (/Ids?$/.test(field)) {
    return namesById.get(text) ?? '';
  }
  if (calendarDateSchema.safeParse(text).success) {
    return formatters.formatDate(text);
  }
  return ENUM_FIELDS.includes(field) ? convertToSentenceCase(text) : text;
};

const flattenGuitarSpecs = ({
  guitarSpecs,
  ...fields
}: RecordContent): RecordContent => Object.assign(fields, guitarSpecs);

/** Lists the fields that the user sees differently in two versions of a record. */
export const listFieldDifferences = (
  replacedData: RecordContent,
  currentData: RecordContent,
  context: FormatContext,
): FieldDifference[] => {
  const replaced = flattenGuitarSpecs(replacedData);
  const current = flattenGuitarSpecs(currentData);

  return Object.keys({ ...current, ...replaced })
    .filter(field => !field.endsWith('At'))
    .map(field => ({
      label: getFieldLabel(field),
      replacedText: formatValue(field, replaced[field], context) || EMPTY_TEXT,
      currentText: formatValue(field, current[field], context) || EMPTY_TEXT,
    }))
    .filter(({ replacedText, currentText }) => replacedText !== currentText);
};
