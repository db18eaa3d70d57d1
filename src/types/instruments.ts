import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { IllustrationName } from './illustrations';
import type { LiveRecord, RecordData } from './records';
import type { GuitarSpecs, TypeCategory } from './records/catalog';
import type { TuningFamily } from './tunings';

export type Instrument = LiveRecord<'instrument'>;

export type InstrumentType = {
  id: string;
  name: string;
  category: TypeCategory;
  icon: MaterialDesignIconsIconName;
  illustration: IllustrationName | null;
  /** Hex color of the illustration when the instrument names no known finish. */
  tint: string;
  isCustom: boolean;
  isGuitarLike: boolean;
  /** Null for a type with no strings to change. */
  strings: { defaultCount: number; family: TuningFamily | null } | null;
};

/** An instrument with its references resolved, ready to display. */
export type InstrumentSummary = Instrument & {
  /** Brand and model. */
  name: string;
  type: InstrumentType;
  brandName: string | null;
  locationName: string | null;
  tagNames: string[];
  coverMediaKey: string | null;
  batteryChangedDate: string | null;
  activeLoanKind: RecordData<'loan'>['kind'] | null;
  activeMissingKind: RecordData<'missing_report'>['kind'] | null;
};

/** What a form or an import supplies. Labels are names, which the write resolves to ids. */
export type InstrumentInput = Omit<
  RecordData<'instrument'>,
  'brandId' | 'locationId' | 'tagIds' | 'estimatedValueUpdatedAt' | 'createdAt'
> & {
  brandName: string | null;
  locationName: string | null;
  tagNames: string[];
};

export type NewInstrument = Pick<InstrumentInput, 'typeId' | 'model'> &
  Partial<InstrumentInput> & { id?: string };

export type InstrumentChanges = Partial<
  Omit<InstrumentInput, 'guitarSpecs' | 'tagNames'>
> & {
  guitarSpecs?: Partial<GuitarSpecs> | null;
};

export type LabelEntity = 'brand' | 'tag' | 'location';

/** Two devices can add the same name, so one label stands for every record in `ids`. */
export type Label = { id: string; ids: string[]; name: string };

/** Conditions combine with AND. An id list matches any of its ids; an empty one matches all. */
export type InstrumentFilter = {
  searchText: string;
  status: Instrument['status'] | 'all';
  category: TypeCategory | null;
  typeIds: string[];
  /** A null element matches instruments that have no brand. */
  brandIds: (string | null)[];
  /** A null element matches instruments that have no location. */
  locationIds: (string | null)[];
  tagIds: string[];
  favoritesOnly: boolean;
  minimumRating: number;
  onLoanOnly: boolean;
  missingOnly: boolean;
};

export type InstrumentSort = {
  field: 'name' | 'purchaseDate' | 'value' | 'rating';
  direction: 'ascending' | 'descending';
};

export type CollectionTotals = {
  itemCount: number;
  totalValueCents: number;
  totalCostCents: number;
  /** Items with an estimated value or a purchase price. */
  valuedItemCount: number;
  /** Items with an estimated value but no purchase price. */
  unpricedItemCount: number;
  /** The gain of the items that have a purchase price. */
  pricedGainCents: number;
};
