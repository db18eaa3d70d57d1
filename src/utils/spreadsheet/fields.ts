import type {
  Column,
  ColumnTarget,
  ExportedField,
  Field,
} from '@/types/spreadsheet';

/** In the order of an export's columns, whose headers they are. */
export const EXPORTED_FIELD_LABELS: Record<ExportedField, string> = {
  type: 'Type',
  brand: 'Brand',
  model: 'Model',
  year: 'Year',
  serial: 'Serial',
  color: 'Color',
  condition: 'Condition',
  location: 'Location',
  purchasePrice: 'Purchase price',
  purchaseDate: 'Purchase date',
  estimatedValue: 'Estimated value',
  rating: 'Rating',
  favorite: 'Favorite',
  tags: 'Tags',
  status: 'Status',
  soldPrice: 'Sold price',
  soldDate: 'Sold date',
  scaleLength: 'Scale length (in)',
  stringCount: 'Strings',
  fretCount: 'Frets',
  bodyWood: 'Body wood',
  neck: 'Neck',
  pickups: 'Pickups',
  notes: 'Notes',
};

export const TARGET_LABELS: Record<ColumnTarget, string> = {
  extra: 'Add to notes',
  ignored: 'Don’t import',
  ...EXPORTED_FIELD_LABELS,
  name: 'Item name',
  stillOwned: 'Still owned',
  quantity: 'Quantity',
  currency: 'Currency',
};

export const isField = (target: ColumnTarget): target is Field =>
  target !== 'extra' && target !== 'ignored';

export const isAmountField = (target: ColumnTarget): boolean =>
  target === 'purchasePrice' ||
  target === 'estimatedValue' ||
  target === 'soldPrice';

export const isDateField = (target: ColumnTarget): boolean =>
  target === 'purchaseDate' || target === 'soldDate';

/** An item's name is its model when the model is empty. */
export const isModelField = (target: ColumnTarget): boolean =>
  target === 'model' || target === 'name';

export const hasModelColumn = (columns: Column[]): boolean =>
  columns.some(column => isModelField(column.target));
