import { z } from 'zod';

import type { RecordData } from '@/types/records';

import { shortTextSchema } from '../fieldSchemas';
import { formatNote } from '../tunings';

type TuningFields = RecordData<'tuning'>;

/** Returns null when there is one note per string. */
export const findNoteCountError = (
  noteCount: number,
  stringCount: number,
): string | null =>
  noteCount === stringCount
    ? null
    : `Needs ${stringCount} ${stringCount === 1 ? 'note' : 'notes'}, one per string. This tuning has ${noteCount}.`;

/** An unnamed tuning is named after its notes, as DADGAD is. */
const deriveTuningName = (notes: string[]): string =>
  notes.map(formatNote).join('');

export const tuningFieldsSchema = z
  .object({ name: shortTextSchema, notes: z.array(z.string()) })
  .transform(({ name, notes }): TuningFields => ({
    name: name || deriveTuningName(notes),
    notes,
  }));

/** Clears a name that was derived from the notes, so that it follows them when they change. */
export const toTuningFormValues = ({
  name,
  notes,
}: TuningFields): TuningFields => ({
  name: name === deriveTuningName(notes) ? '' : name,
  notes,
});

export const createTuningFormSchema = (
  stringCount: number,
): z.ZodType<TuningFields, TuningFields> =>
  tuningFieldsSchema.superRefine(({ notes }, context) => {
    const message = findNoteCountError(notes.length, stringCount);
    if (message !== null) {
      context.addIssue({ code: 'custom', path: ['notes'], message });
    }
  });
