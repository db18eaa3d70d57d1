import type { InstrumentInput, InstrumentType } from './instruments';

/** The fields that an export writes. */
export type ExportedField =
  | 'type'
  | 'brand'
  | 'model'
  | 'year'
  | 'serial'
  | 'color'
  | 'condition'
  | 'location'
  | 'purchasePrice'
  | 'purchaseDate'
  | 'estimatedValue'
  | 'rating'
  | 'favorite'
  | 'tags'
  | 'status'
  | 'soldPrice'
  | 'soldDate'
  | 'scaleLength'
  | 'stringCount'
  | 'fretCount'
  | 'bodyWood'
  | 'neck'
  | 'pickups'
  | 'notes';

/** At most one column maps to each field. */
export type Field =
  ExportedField | 'name' | 'stillOwned' | 'quantity' | 'currency';

/** An `extra` column is appended to the notes under its header. */
export type ColumnTarget = Field | 'extra' | 'ignored';

/** `rowNumber` is the number that a spreadsheet app displays. Cells are trimmed. */
export type SheetRow = { rowNumber: number; cells: string[] };

export type Sheet = {
  titleRows: SheetRow[];
  /** The non-blank rows below `titleRows`. */
  rows: [SheetRow, ...SheetRow[]];
  /** Whether the first of `rows` appears to be a header. */
  hasHeader: boolean;
};

export type Column = {
  index: number;
  /** The header, or `Column C` when it is empty. */
  label: string;
  sampleValues: string[];
  target: ColumnTarget;
};

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** What the separator means in an amount such as `1,250`. */
export type SeparatorRole = 'thousands' | 'decimal';

export type ColumnFormat = DateOrder | SeparatorRole;

/** A column whose format its values do not decide, with one ambiguous cell as the example. */
export type FormatQuestion = {
  column: Column;
  rowNumber: number;
  text: string;
} & (
  | { kind: 'date'; options: { format: DateOrder; date: string }[] }
  | { kind: 'amount'; options: { format: SeparatorRole; cents: number }[] }
);

/** Rows that have the same type text, which is empty or not the name of a type. */
export type TypeGroup = {
  key: string;
  text: string;
  type: InstrumentType;
  itemCount: number;
};

/** The user's corrections. Records are keyed by column index. */
export type ImportChoices = {
  hasHeader: boolean;
  targets: Record<number, ColumnTarget>;
  formats: Record<number, ColumnFormat>;
  types: Pick<TypeGroup, 'key' | 'type'>[];
};

export type RowMessage = { rowNumber: number; message: string };

export type ImportItem = {
  rowNumber: number;
  instrument: InstrumentInput;
  type: InstrumentType;
};

export type ForeignCurrency = { columnLabel: string; currencies: string[] };

export type ImportPreview = {
  columns: Column[];
  /** Includes the questions that `ImportChoices.formats` answers. */
  questions: FormatQuestion[];
  foreignCurrencies: ForeignCurrency[];
  typeGroups: TypeGroup[];
  items: ImportItem[];
  duplicateRowNumbers: Set<number>;
  /** Rows that cannot be imported. */
  problems: RowMessage[];
  /** Rows that are imported with a caveat. */
  warnings: RowMessage[];
  /** Totals, headings and repeated headers. */
  nonItemRows: RowMessage[];
};

/** Rejects a whole file. `message` is written for the user. */
export class SpreadsheetError extends Error {}
