import type { PickedDocument } from '../files';

export type SpreadsheetParams = {
  SpreadsheetImport: { document: PickedDocument };
};
