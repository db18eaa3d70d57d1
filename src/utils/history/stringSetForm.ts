import { z } from 'zod';

import type { StringSetEditorData, StringSetFields } from '@/types/history';
import { calendarDateSchema } from '@/types/records/fields';
import type { Tuning } from '@/types/tunings';

import { shortTextSchema } from '../fieldSchemas';
import { findStandardTuning } from '../tunings';

import { findNoteCountError, tuningFieldsSchema } from './tuningForm';

const fieldsSchema = z.object({
  brand: shortTextSchema,
  gauge: shortTextSchema,
  stringCount: z.int().positive(),
  installedDate: calendarDateSchema,
  /** Null selects `customTuning`. */
  tuningId: z.string().nullable(),
  customTuning: tuningFieldsSchema,
});

export type StringSetFormValues = z.input<typeof fieldsSchema>;

export const createStringSetFormSchema = (
  tunings: Tuning[],
): z.ZodType<StringSetFields, StringSetFormValues> =>
  fieldsSchema
    .superRefine(({ stringCount, tuningId, customTuning }, context) => {
      const tuning =
        tuningId === null
          ? customTuning
          : tunings.find(({ id }) => id === tuningId);
      const message = tuning
        ? findNoteCountError(tuning.notes.length, stringCount)
        : 'Choose a tuning';
      if (message !== null) {
        const path =
          tuningId === null ? ['customTuning', 'notes'] : ['tuningId'];
        context.addIssue({ code: 'custom', path, message });
      }
    })
    .transform(({ tuningId, customTuning, ...fields }) => ({
      ...fields,
      tuning: tuningId ?? customTuning,
    }));

/** A new set keeps the active set's string count and tuning, or else starts from standard. */
export const toStringSetFormValues = (
  { layout, tunings, activeSet, editedSet }: StringSetEditorData,
  today: string,
): StringSetFormValues => {
  const stringCount = (editedSet ?? activeSet)?.stringCount ?? layout.count;
  const defaultTuning =
    tunings.find(({ id }) => id === activeSet?.tuningId) ??
    findStandardTuning({ ...layout, count: stringCount });
  return {
    brand: editedSet?.brand ?? '',
    gauge: editedSet?.gauge ?? '',
    stringCount,
    installedDate: editedSet?.installedDate ?? today,
    tuningId: editedSet?.tuningId ?? defaultTuning?.id ?? null,
    customTuning: { name: '', notes: [] },
  };
};
