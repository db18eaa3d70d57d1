import type { EditorFields, InstrumentDraft } from '@/types/editor';
import type {
  InstrumentChanges,
  InstrumentSummary,
  InstrumentType,
} from '@/types/instruments';
import type { GuitarSpecs } from '@/types/records/catalog';
import { pickChangedFields } from '@/utils/changes';

export const EMPTY_DRAFT: InstrumentDraft = {
  photos: [],
  typeId: null,
  brandName: null,
  model: '',
  year: null,
  serial: null,
  purchasePriceCents: null,
  estimatedValueCents: null,
  purchaseDate: null,
  guitarSpecs: null,
  color: null,
  condition: null,
  locationName: null,
  tagNames: [],
  rating: 0,
  favorite: false,
  notes: '',
};

/** Returns null unless `type` is guitar-like. The string count defaults from `type`. */
export const resolveGuitarSpecs = (
  type: InstrumentType | null,
  specs: GuitarSpecs | null = null,
): GuitarSpecs | null =>
  type?.isGuitarLike
    ? {
        scaleLengthInches: specs?.scaleLengthInches ?? null,
        stringCount: specs?.stringCount ?? type.strings?.defaultCount ?? null,
        fretCount: specs?.fretCount ?? null,
        bodyWood: specs?.bodyWood ?? null,
        neck: specs?.neck ?? null,
        pickupConfiguration: specs?.pickupConfiguration ?? null,
      }
    : null;

/** The draft has no photos. */
export const toInstrumentDraft = (
  instrument: InstrumentSummary,
): InstrumentDraft => ({
  photos: [],
  typeId: instrument.typeId,
  brandName: instrument.brandName,
  model: instrument.model,
  year: instrument.year,
  serial: instrument.serial,
  purchasePriceCents: instrument.purchasePriceCents,
  estimatedValueCents: instrument.estimatedValueCents,
  purchaseDate: instrument.purchaseDate,
  guitarSpecs: resolveGuitarSpecs(instrument.type, instrument.guitarSpecs),
  color: instrument.color,
  condition: instrument.condition,
  locationName: instrument.locationName,
  tagNames: instrument.tagNames,
  rating: instrument.rating,
  favorite: instrument.favorite,
  notes: instrument.notes,
});

/** Compares guitar specs field by field, like the other fields. */
export const getInstrumentChanges = (
  draft: InstrumentDraft,
  fields: Omit<EditorFields, 'photos' | 'tagNames'>,
): InstrumentChanges => {
  const changes: InstrumentChanges = pickChangedFields(
    { ...draft, typeId: draft.typeId ?? '' },
    fields,
  );
  // A type without guitar specs only hides them, so a change back to a guitar loses nothing.
  if (changes.guitarSpecs === null) {
    delete changes.guitarSpecs;
  }
  if (changes.guitarSpecs && draft.guitarSpecs) {
    changes.guitarSpecs = pickChangedFields(
      draft.guitarSpecs,
      changes.guitarSpecs,
    );
  }
  // An unchanged string count may be the old type's default, which is not stored.
  if (changes.typeId !== undefined && fields.guitarSpecs) {
    const { stringCount } = fields.guitarSpecs;
    changes.guitarSpecs = { ...changes.guitarSpecs, stringCount };
  }
  return changes;
};
