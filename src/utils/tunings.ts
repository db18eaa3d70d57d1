import type { InstrumentSummary } from '@/types/instruments';
import type { StringLayout, Tuning, TuningFamily } from '@/types/tunings';

import { BUILT_IN_TUNINGS } from './builtInTunings';

/** The index of a natural note is its distance from C in semitones. */
const NATURAL_NOTES = 'C D EF G A B';
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1 };

export const CHROMATIC_SCALES = {
  sharps: 'C C# D D# E F F# G G# A A# B'.split(' '),
  flats: 'C Db D Eb E F Gb G Ab A Bb B'.split(' '),
};

/** Returns 0 for C to 11 for B, so that `D#` equals `Eb`. */
export const getPitchClass = (note: string): number =>
  (NATURAL_NOTES.indexOf(note.charAt(0)) +
    (ACCIDENTAL_SEMITONES[note.charAt(1)] ?? 0) +
    12) %
  12;

export const formatNote = (note: string): string =>
  note.replace('#', '♯').replace('b', '♭');

/** Returns null for an instrument with no strings. */
export const getStringLayout = ({
  type,
  guitarSpecs,
}: Pick<InstrumentSummary, 'type' | 'guitarSpecs'>): StringLayout | null =>
  type.strings && {
    count:
      (type.isGuitarLike ? guitarSpecs?.stringCount : null) ??
      type.strings.defaultCount,
    family: type.strings.family,
  };

export const filterTuningsByLayout = (
  tunings: Tuning[],
  layout: StringLayout,
): Tuning[] =>
  tunings.filter(
    ({ notes, family }) =>
      notes.length === layout.count &&
      (family === null || layout.family === null || family === layout.family),
  );

export const findStandardTuning = (layout: StringLayout): Tuning | null =>
  layout.family === null
    ? null
    : (filterTuningsByLayout(BUILT_IN_TUNINGS, layout)[0] ?? null);

/** Returns the indexes of `notes` that differ from the family's standard tuning, if it has one. */
export const findAlteredStrings = (
  notes: string[],
  family: TuningFamily | null,
): number[] => {
  const standardTuning = findStandardTuning({ count: notes.length, family });
  const pitchClasses = notes.map(getPitchClass);
  return (standardTuning?.notes ?? []).flatMap((note, index) =>
    getPitchClass(note) === pitchClasses[index] ? [] : index,
  );
};

/** Such as `D A D F♯ A D`. */
export const formatNotes = (notes: string[]): string =>
  notes.map(formatNote).join(' ');
