import type { InstrumentSummary } from './instruments';
import type { LiveRecord } from './records';
import type { Tuning } from './tunings';

export type Show = LiveRecord<'show'>;

export type ShowStatus = Show['status'];

export type ShowSummary = Show & { songCount: number };

/** `upcoming` starts with the soonest show, and `past` with the latest. */
export type ShowSchedule = { upcoming: ShowSummary[]; past: ShowSummary[] };

export type ShowFields = Omit<Show, 'id' | 'status' | 'createdAt'>;

export type SongPreset = LiveRecord<'song_preset'>;

export type SongFields = Omit<SongPreset, 'id' | 'showId' | 'createdAt'>;

/** A preset with its references resolved. A reference to a deleted record is null. */
export type Song = SongPreset & {
  instrument: InstrumentSummary | null;
  instrumentLabel: string;
  tuning: Tuning | null;
};

export type SongEdit = {
  /** Null for a song in the library. */
  showId: string | null;
  /** Null for a new song. */
  initial: SongPreset | null;
  fields: SongFields;
  saveToLibrary: boolean;
};

export type SongSource =
  | { kind: 'library' }
  | { kind: 'show'; showId: string }
  | { kind: 'all'; excludedShowId: string };

export type ShowPlan = {
  show: Show;
  /** In setlist order. */
  songs: Song[];
  packedInstrumentIds: string[];
};

/** A song, with what the player must change before it. */
export type SetlistEntry = {
  song: Song;
  isSwitch: boolean;
  isRetune: boolean;
  isCapoChange: boolean;
};

export type PackingItem = Pick<
  Song,
  'instrumentId' | 'instrument' | 'instrumentLabel'
> & {
  /** In order of first use. */
  tuningNames: string[];
  songCount: number;
  isPacked: boolean;
};

export type InstrumentReplacement = {
  showId: string;
  instrumentId: string;
  replacement: InstrumentSummary;
};
