import type {
  Instrument,
  InstrumentFilter,
  InstrumentType,
} from './instruments';

/** What the whole collection holds, whatever the filter. */
export type CollectionOverview = {
  /** Owned and sold items. */
  itemCount: number;
  ownedCount: number;
  /** One element for each type and status that an instrument has, ordered by type name. */
  usedTypes: {
    type: InstrumentType;
    status: Instrument['status'];
    itemCount: number;
  }[];
  usedBrandIds: string[];
  hasItemsOnLoan: boolean;
  hasMissingItems: boolean;
};

export type StatusTotals = {
  itemCount: number;
  valueCents: number;
  /** Covers only the items that have a purchase price. */
  gainCents: number;
};

/** The totals, for each status, of the items that match the other conditions of `filter`. */
export type MatchTotals = Record<Instrument['status'], StatusTotals> & {
  filter: InstrumentFilter;
};

/** Selecting it adds all of `ids` to the filter. */
export type FacetOption = { id: string; ids: (string | null)[]; name: string };

/** A filter condition that matches any of the options that the user selects. */
export type Facet = {
  field: 'typeIds' | 'brandIds' | 'tagIds' | 'locationIds';
  title: string;
  icon: InstrumentType['icon'];
  options: FacetOption[];
};

export type BulkEdit =
  | { kind: 'move'; locationName: string }
  | { kind: 'addTag' | 'removeTag'; tagName: string }
  | { kind: 'setFavorite'; favorite: boolean };

export type SelectionSummary = {
  /** The items that a sync or an import deleted after their selection. */
  deletedIds: string[];
  areAllFavorites: boolean;
  /** The tags that at least one selected item has. */
  tagNames: string[];
};
