import type { InstrumentFilter, InstrumentSummary } from './instruments';
import type { LiveRecord } from './records';

export type ReportScope = {
  filter: InstrumentFilter;
  /** Limits the report to a selection. */
  instrumentIds?: string[];
  /** Printed under the title, such as `Location: Studio`. */
  text: string;
};

/** What an insurer asks for, and an item can lack. */
export type ReportField = 'serial' | 'photo' | 'value';

export type IncompleteItem = {
  item: InstrumentSummary;
  emptyFields: ReportField[];
};

export type ReportReview = {
  /** Owned items, in order of name. */
  items: InstrumentSummary[];
  scopeText: string;
  incompleteItems: IncompleteItem[];
  /** Cover photos that have not been downloaded. */
  missingPhotoCount: number;
  unprintableCharacters: string[];
};

export type InsuranceReport = Pick<ReportReview, 'items' | 'scopeText'> & {
  includesAmounts: boolean;
};

export type MissingFlyer = {
  report: LiveRecord<'missing_report'>;
  instrument: InstrumentSummary;
  mediaKeys: string[];
  unprintableCharacters: string[];
};
