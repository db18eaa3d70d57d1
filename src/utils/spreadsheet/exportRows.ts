import type { InstrumentSummary } from '@/types/instruments';
import type { ExportedField } from '@/types/spreadsheet';

import { CONDITION_LABELS } from '../conditions';
import { formatMoneyInput } from '../money';

import { escapeCellText, joinTags } from './cellText';
import { EXPORTED_FIELD_LABELS, isAmountField } from './fields';

// `Object.keys` widens the keys to strings.
const FIELDS = Object.keys(EXPORTED_FIELD_LABELS) as ExportedField[];

export const buildExportHeader = (currencyCode: string): string[] =>
  FIELDS.map(field =>
    isAmountField(field)
      ? `${EXPORTED_FIELD_LABELS[field]} (${currencyCode})`
      : EXPORTED_FIELD_LABELS[field],
  );

export const buildExportRow = (
  instrument: InstrumentSummary,
  decimalSeparator: string,
): string[] => {
  const formatText = (text?: string | null) => escapeCellText(text ?? '');
  const formatNumber = (value?: number | null) =>
    String(value ?? '').replace('.', decimalSeparator);
  const formatAmount = (cents: number | null) =>
    formatMoneyInput(cents, decimalSeparator);
  const { condition, guitarSpecs } = instrument;

  const cells: Record<ExportedField, string> = {
    type: formatText(instrument.type.name),
    brand: formatText(instrument.brandName),
    model: formatText(instrument.model),
    year: formatNumber(instrument.year),
    serial: formatText(instrument.serial),
    color: formatText(instrument.color),
    condition: condition === null ? '' : CONDITION_LABELS[condition],
    location: formatText(instrument.locationName),
    purchasePrice: formatAmount(instrument.purchasePriceCents),
    purchaseDate: instrument.purchaseDate ?? '',
    estimatedValue: formatAmount(instrument.estimatedValueCents),
    rating: formatNumber(instrument.rating || null),
    favorite: instrument.favorite ? 'Yes' : 'No',
    tags: formatText(joinTags(instrument.tagNames)),
    status: instrument.status === 'sold' ? 'Sold' : 'Owned',
    soldPrice: formatAmount(instrument.soldPriceCents),
    soldDate: instrument.soldDate ?? '',
    scaleLength: formatNumber(guitarSpecs?.scaleLengthInches),
    stringCount: formatNumber(guitarSpecs?.stringCount),
    fretCount: formatNumber(guitarSpecs?.fretCount),
    bodyWood: formatText(guitarSpecs?.bodyWood),
    neck: formatText(guitarSpecs?.neck),
    pickups: formatText(guitarSpecs?.pickupConfiguration),
    notes: formatText(instrument.notes),
  };
  return FIELDS.map(field => cells[field]);
};
