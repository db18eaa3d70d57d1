import type {
  Instrument,
  InstrumentFilter,
  InstrumentType,
} from './instruments';

/** What the whole collection holds, whatever the filter. */
export type CollectionOverview = {
  ownedCount: number;
  soldCount: number;
  /** One element for each type and status that an instrument has. */
  usedTypes: { type: InstrumentType; status: Instrument['status'] }[];
  hasItemsOnLoan: boolean;
  hasMissingItems: boolean;
};

export type StatusTotals = {
  itemCount: number;
  valueCents: number;
  /** Covers only the items that have a purchase price. Null when none has. */
  gainCents: number | null;
};

/** The totals, for each status, of the items that match the other conditions of `filter`. */
export type MatchTotals = Record<Instrument['status'], StatusTotals> & {
  filter: InstrumentFilter;
};
