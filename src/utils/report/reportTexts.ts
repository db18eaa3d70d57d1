import type { InstrumentSummary } from '@/types/instruments';
import type { InsuranceReport } from '@/types/report';

import { CONDITION_LABELS } from '../conditions';
import { toCalendarDate } from '../dates';
import type { Formatters } from '../formatters';
import { getInstrumentValueCents } from '../gain';
import { joinWithDots } from '../text';

import { isTableReport, sumValueCents } from './reportItems';

const EMPTY = '—';

export type ItemTexts = Record<
  | 'name'
  | 'description'
  | 'missingMark'
  | 'year'
  | 'serial'
  | 'condition'
  | 'purchaseDate'
  | 'purchasePrice'
  | 'value'
  | 'valuationDate',
  string
>;

/** The user's own text that a PDF prints for `item`. */
export const listUserTexts = (item: InstrumentSummary): (string | null)[] => [
  item.name,
  item.type.name,
  item.color,
  item.serial,
];

export const formatItemTexts = (
  item: InstrumentSummary,
  { formatDate, formatMoney }: Formatters,
): ItemTexts => {
  const formatAmount = (cents: number | null) =>
    cents === null ? EMPTY : formatMoney(cents);
  const formatValuationDate = () => {
    if (item.estimatedValueCents === null) {
      return item.purchasePriceCents === null ? EMPTY : 'At purchase';
    }
    return item.estimatedValueUpdatedAt === null
      ? EMPTY
      : formatDate(toCalendarDate(item.estimatedValueUpdatedAt));
  };

  return {
    name: item.name,
    description: joinWithDots([item.type.name, item.color]),
    missingMark: item.activeMissingKind
      ? `Reported ${item.activeMissingKind}`
      : '',
    year: String(item.year ?? EMPTY),
    serial: item.serial || EMPTY,
    condition: item.condition ? CONDITION_LABELS[item.condition] : EMPTY,
    purchaseDate: item.purchaseDate ? formatDate(item.purchaseDate) : EMPTY,
    purchasePrice: formatAmount(item.purchasePriceCents),
    value: formatAmount(getInstrumentValueCents(item)),
    valuationDate: formatValuationDate(),
  };
};

/** States the basis of the totals, and what they leave out. */
export const formatReportNotes = (
  { items, includesAmounts }: InsuranceReport,
  { currencyCode, formatCount }: Formatters,
): string => {
  const describeLack = (lackingItems: InstrumentSummary[], field: string) =>
    lackingItems.length > 0 &&
    `${formatCount(lackingItems.length, 'item has', 'items have')} no ${field}.`;
  const amountNotes = [
    `Amounts are in ${currencyCode}.`,
    'A value is the owner’s estimate, or the purchase price where there is no estimate.',
    describeLack(
      items.filter(item => getInstrumentValueCents(item) === null),
      'value',
    ),
    describeLack(
      items.filter(item => item.purchasePriceCents === null),
      'purchase price',
    ),
  ];

  return [
    ...(includesAmounts ? amountNotes : ['Prices and values are left out.']),
    isTableReport(items) && 'Photos are left out.',
  ]
    .filter(Boolean)
    .join(' ');
};

/** Empty when no item is missing. */
export const formatMissingNote = (
  { items, includesAmounts }: InsuranceReport,
  { formatCount, formatMoney }: Formatters,
): string => {
  const missingItems = items.filter(item => item.activeMissingKind !== null);
  if (missingItems.length === 0) {
    return '';
  }
  const valueCents = includesAmounts ? sumValueCents(missingItems) : 0;
  const value = valueCents > 0 ? `, valued at ${formatMoney(valueCents)}` : '';
  return `Includes ${formatCount(missingItems.length, 'item')} reported lost or stolen${value}.`;
};
