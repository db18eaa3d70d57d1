import type { Instrument, InstrumentInput } from './instruments';
import type { PhotoDraft } from './photos';

/** The fields that the Instrument Editor saves. */
export type EditorFields = Omit<
  InstrumentInput,
  'status' | 'soldPriceCents' | 'soldDate'
> & { photos: PhotoDraft[] };

/** The fields that the editor opens with. */
export type InstrumentDraft = Omit<EditorFields, 'typeId'> & {
  typeId: string | null;
};

/** What Save writes to. `instrument` is the record as it was when the editor opened. */
export type EditorTarget =
  | { kind: 'new'; wishlistItemId: string | null }
  | { kind: 'existing'; instrument: Instrument };

export type EditorSource = { target: EditorTarget; draft: InstrumentDraft };
