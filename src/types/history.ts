import type { Photo, PhotoDraft } from './photos';
import type { Entity, LiveRecord, RecordData } from './records';
import type { StringLayout, Tuning } from './tunings';

/** The fields of a history entry that its editor sets. */
export type EntryFields<E extends Entity> = Omit<
  RecordData<E>,
  'instrumentId' | 'createdAt'
>;

export type EntryEdit<Entry, Fields> = {
  instrumentId: string;
  /** The entry as it was when the editor opened; null for a new one. */
  initial: Entry | null;
  fields: Fields;
};

/** The entities whose records have a generated id, `instrumentId` and `createdAt`. */
export type EntryEntity =
  | 'string_set'
  | 'pickup'
  | 'customization'
  | 'valuation'
  | 'loan'
  | 'missing_report';

export type RecordEntryEdit<E extends Entity> = EntryEdit<
  LiveRecord<E>,
  EntryFields<E>
>;

export type StringSet = LiveRecord<'string_set'>;
export type CustomTuning = LiveRecord<'tuning'>;
export type Pickup = LiveRecord<'pickup'>;
export type Battery = LiveRecord<'battery'>;
export type Valuation = LiveRecord<'valuation'>;
export type Mod = LiveRecord<'customization'> & { photos: Photo[] };

export type StringHistory = {
  activeSet: StringSet | null;
  /** Newest first. */
  removedSets: (StringSet & { removedDate: string })[];
};

export type Electronics = { pickups: Pickup[]; battery: Battery | null };

export type StringSetFields = Omit<EntryFields<'string_set'>, 'tuningId'> & {
  /** The id of an existing tuning, or a custom tuning to create. */
  tuning: string | RecordData<'tuning'>;
};

export type StringSetEdit = EntryEdit<StringSet, StringSetFields>;
export type BatteryEdit = RecordEntryEdit<'battery'>;

export type ModFields = EntryFields<'customization'> & { photos: PhotoDraft[] };
export type ModEdit = EntryEdit<Mod, ModFields>;

export type StringSuggestions = { brands: string[]; gauges: string[] };

export type StringSetEditorData = {
  instrumentId: string;
  layout: StringLayout;
  tunings: Tuning[];
  activeSet: StringSet | null;
  /** Null when the editor creates a set. */
  editedSet: StringSet | null;
};
