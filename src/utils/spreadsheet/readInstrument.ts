import type { InstrumentInput } from '@/types/instruments';

import {
  longTextSchema,
  modelSchema,
  optionalTextSchema,
} from '../fieldSchemas';
import { UNSOLD_FIELDS } from '../instrument/sale';
import { formatInstrumentName } from '../instruments';

import { splitTags } from './cellText';
import { isZeroDate } from './dateReadings';
import {
  readAmountField,
  readDateField,
  readGuitarSpecs,
  readRatingField,
  readSerialField,
  readYearField,
} from './fieldReaders';
import {
  isSoldLabel,
  readCondition,
  readIsSold,
  readYesOrNo,
} from './keywordValues';
import type { RowReader } from './rowReader';

const readModel = (row: RowReader, brandName: string | null): string => {
  // The app shows the brand before the model, so `Fender Jaguar` by Fender is a `Jaguar`.
  const brandPrefix = formatInstrumentName(brandName, '').toLowerCase();
  const fullName = row.getText('name');
  const name = fullName.toLowerCase().startsWith(brandPrefix)
    ? fullName.slice(brandPrefix.length)
    : fullName;
  const model = row.getText('model') || name;

  if (model === '') {
    row.problems.push('There is no model.');
  }
  if (name !== '' && name !== model) {
    row.keepInNotes('name');
  }
  return (
    row.parseField(model === name ? 'name' : 'model', modelSchema, model) ?? ''
  );
};

/** With no status, a sold price or date means sold. So does `Sold` as heading, condition or location. */
const readSale = (
  row: RowReader,
  isInSoldSection: boolean,
): typeof UNSOLD_FIELDS => {
  const soldPriceCents = readAmountField(row, 'soldPrice');
  const soldDate = readDateField(row, 'soldDate');
  const dateText = row.getText('soldDate');
  const statusText = row.getText('status');
  const hasSaleDate = dateText !== '' && !isZeroDate(dateText);
  const isMarkedSold =
    isInSoldSection ||
    [row.getText('condition'), row.getText('location')].some(isSoldLabel);
  // Beside a status such as `For sale`, a price alone is an asking price.
  const impliesSale = statusText
    ? /^(sold|traded)\b/i.test(statusText)
    : isMarkedSold || Boolean(soldPriceCents);

  const isSold =
    row.recognizeField('status', text => readIsSold(text, true)) ??
    row.recognizeField('stillOwned', text => readIsSold(text, false)) ??
    (impliesSale || hasSaleDate);
  if (isSold) {
    return { status: 'sold', soldPriceCents, soldDate };
  }
  if (soldPriceCents) {
    row.keepInNotes('soldPrice');
  }
  if (soldDate) {
    row.keepInNotes('soldDate');
  }
  if (/\d{2}/.test(statusText)) {
    row.addWarning('status', 'isn’t a status, so the item counts as owned');
  }
  return UNSOLD_FIELDS;
};

const checkQuantity = (row: RowReader): void => {
  if (!/^(1([.,]0+)?)?$/.test(row.getText('quantity'))) {
    row.addWarning('quantity', 'goes in the notes. The row becomes one item');
    row.keepInNotes('quantity');
  }
};

/** Includes the lines that the other fields have added, so it is read last. */
const readNotes = (row: RowReader): string => {
  checkQuantity(row);
  row.keepInNotes('extra');
  const lines = [row.getText('notes'), ...row.noteLines].filter(Boolean);
  return row.parseField('notes', longTextSchema, lines.join('\n')) ?? '';
};

/** The result is valid only when `row.problems` stays empty. */
export const readInstrument = (
  row: RowReader,
  typeId: string,
  isInSoldSection: boolean,
): InstrumentInput => {
  const brandName = row.parseField('brand', optionalTextSchema);
  return {
    typeId,
    brandName,
    model: readModel(row, brandName),
    year: readYearField(row),
    serial: readSerialField(row),
    color: row.parseField('color', optionalTextSchema),
    condition: row.recognizeField('condition', readCondition),
    locationName: row.parseField('location', optionalTextSchema),
    purchasePriceCents: readAmountField(row, 'purchasePrice'),
    purchaseDate: readDateField(row, 'purchaseDate'),
    estimatedValueCents: readAmountField(row, 'estimatedValue'),
    rating: readRatingField(row) ?? 0,
    favorite: row.recognizeField('favorite', readYesOrNo) ?? false,
    tagNames: splitTags(row.getText('tags')).flatMap(
      name => row.parseField('tags', optionalTextSchema, name) ?? [],
    ),
    ...readSale(row, isInSoldSection),
    guitarSpecs: readGuitarSpecs(row),
    notes: readNotes(row),
  };
};
